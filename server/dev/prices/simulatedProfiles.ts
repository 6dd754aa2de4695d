import type { FeedProfile } from '../../src/gateways/priceSource.js';

/** Model-written, for the 50 largest simulated coins. */
const DESCRIPTIONS = new Map(
  Object.entries({
    bitcoin:
      'Bitcoin is the first cryptocurrency, launched in 2009 by the pseudonymous Satoshi Nakamoto. It lets people send value over the internet without a bank.\n\nMiners secure the network with proof of work and earn new coins for it. That reward halves about every four years, and the supply is capped at 21 million.',
    ethereum:
      'Ethereum is a blockchain that runs programs called smart contracts. Launched in 2015, it hosts stablecoins, exchanges, lending markets and many other tokens.\n\nIts coin, ether, pays for transactions. Since 2022 the network has been secured by validators who stake ether, instead of by miners.',
    tether:
      'Tether (USDT) is a stablecoin that aims to be worth one US dollar. A company issues it on many blockchains and holds reserves against it, so holders depend on that company.',
    binancecoin:
      'BNB pays for transactions on BNB Chain and gives fee discounts on the Binance exchange. Part of the supply is destroyed at regular intervals.',
    solana:
      'Solana is a proof-of-stake blockchain for smart contracts, designed for high speed and low fees. SOL pays for transactions and is staked by validators. The network has had several outages since its launch in 2020.',
    ripple:
      'XRP is the coin of the XRP Ledger, a payment network launched in 2012 that settles in seconds. All 100 billion coins were created at the start, and the company Ripple holds a large share.',
    'usd-coin':
      'USDC is a stablecoin issued by Circle that aims to be worth one US dollar. It is backed by cash and short-term US government debt.',
    dogecoin:
      'Dogecoin began in 2013 as a joke about a dog meme. It is mined with proof of work and has no supply limit: about five billion coins are added each year. Its price often follows attention on social media.',
    cardano:
      'Cardano is a proof-of-stake blockchain for smart contracts, launched in 2017 and developed from academic research. ADA pays for transactions, can be delegated to staking pools, and is capped at 45 billion coins.',
    'avalanche-2':
      'Avalanche is a proof-of-stake platform for smart contracts on which projects can also run blockchains of their own. AVAX pays for transactions and is used for staking.',
    gram: 'Gram is a token on The Open Network. It takes its name from the coin that Telegram once planned for that blockchain.',
    'the-open-network':
      'Toncoin is the coin of The Open Network, a proof-of-stake blockchain first designed by Telegram and continued by independent developers. It pays for transactions and is used for staking.',
    'shiba-inu':
      'Shiba Inu is a meme token on Ethereum, created in 2020 with a supply of one quadrillion. Its price depends mostly on the interest of its community.',
    polkadot:
      'Polkadot connects specialised blockchains so that they share security and can exchange messages. DOT is used for staking and for voting on changes.',
    'bitcoin-cash':
      'Bitcoin Cash split from Bitcoin in 2017 to allow larger blocks and cheaper payments. It keeps proof of work and the limit of 21 million coins.',
    chainlink:
      'Chainlink is a network that delivers outside data, such as prices, to smart contracts. LINK pays the operators who supply that data.',
    'wrapped-bitcoin':
      'Wrapped Bitcoin is a token on Ethereum that stands for one bitcoin held by a custodian. It follows the price of Bitcoin as long as that custodian is trusted.',
    tron: 'TRON is a blockchain for smart contracts that is widely used to transfer stablecoins. Holders of TRX elect the 27 validators that produce its blocks.',
    uniswap:
      'Uniswap is a decentralised exchange on which people trade against pools of tokens instead of an order book. UNI gives a vote on changes to the protocol.',
    'matic-network':
      'Polygon builds networks that run Ethereum applications at lower fees. Its token pays for transactions and is used for staking.',
    'internet-computer':
      'The Internet Computer is a blockchain that can host whole web applications. ICP is converted into the credits that pay for computing, and can be locked to vote.',
    litecoin:
      'Litecoin was created in 2011 from the code of Bitcoin. It produces a block every two and a half minutes and is capped at 84 million coins.',
    near: 'NEAR Protocol is a proof-of-stake blockchain for smart contracts that divides its work between shards. NEAR pays for transactions and storage.',
    aptos:
      'Aptos is a proof-of-stake blockchain launched in 2022 by former engineers of Meta. Its smart contracts are written in the Move language.',
    'leo-token':
      'LEO is issued by the company behind the Bitfinex exchange, which uses part of its revenue to buy tokens back and destroy them.',
    filecoin:
      'Filecoin is a market for file storage. Providers earn FIL for storing data and must keep proving that they still hold it.',
    blockstack:
      'Stacks adds smart contracts to Bitcoin through a separate chain that records its history on the Bitcoin blockchain. STX pays for transactions.',
    cosmos:
      'The Cosmos Hub is the first of a family of independent blockchains that exchange tokens through a common protocol. ATOM is used for staking and voting.',
    'ethereum-classic':
      'Ethereum Classic continues the original Ethereum chain, after most users switched in 2016 to a version that reversed a large theft. It is still mined with proof of work.',
    dai: 'Dai is a stablecoin that aims to be worth one US dollar. Smart contracts create it against collateral, much of which is other crypto assets.',
    arbitrum:
      'Arbitrum processes Ethereum transactions on a separate layer and records them on Ethereum in batches, which lowers fees. ARB gives a vote on changes.',
    mantle:
      'Mantle is a layer on top of Ethereum with lower fees. MNT pays for its transactions and gives a vote on how its treasury is spent.',
    'render-token':
      'Render connects people who need graphics processing with owners of idle graphics cards, who are paid in its token.',
    'crypto-com-chain':
      'Cronos is the token of the blockchains backed by the company Crypto.com. It pays for transactions and gives benefits in the company’s products.',
    stellar:
      'Stellar is a payment network launched in 2014 for moving money between currencies. Its coin, the lumen, pays the small fee on each transaction.',
    'hedera-hashgraph':
      'Hedera is a public ledger governed by a council of large organisations. HBAR pays for transactions and is used for staking.',
    okb: 'OKB is the token of the OKX exchange. Its value depends on that company and on the uses that it gives the token.',
    optimism:
      'Optimism processes Ethereum transactions on a separate layer at lower fees, and other networks reuse its software. OP gives a vote on upgrades and funding.',
    'the-graph':
      'The Graph indexes blockchain data so that applications can query it. GRT pays for queries and is staked by those who answer them.',
    maker:
      'Maker governs the protocol behind the stablecoin Dai. Holders vote on which collateral is accepted and what borrowers pay.',
    pepe: 'Pepe is a meme token on Ethereum, launched in 2023 and named after a cartoon frog. It has no product, and its price follows attention alone.',
    bittensor:
      'Bittensor rewards participants for machine-learning work that other participants rate. Its coin, TAO, is capped at 21 million.',
    vechain:
      'VeChain is a blockchain aimed at businesses, for uses such as tracking goods. A second token, VTHO, pays for its transactions.',
    'injective-protocol':
      'Injective is a proof-of-stake blockchain built for exchanges and other financial applications. INJ is used for fees, staking and voting.',
    kaspa:
      'Kaspa is a proof-of-work network launched in 2021. It accepts blocks that are mined in parallel, so it confirms transactions within seconds.',
    'fetch-ai':
      'Fetch.ai is a platform for software agents that find and pay for services on their own. FET is used for fees and staking.',
    thorchain:
      'THORChain swaps coins between different blockchains without a central exchange. Each of its pools pairs an asset with RUNE.',
    'theta-token':
      'Theta Network rewards people for sharing bandwidth and computing power, mainly for video. THETA is staked, and a second token pays the fees.',
    fantom:
      'Fantom is a proof-of-stake blockchain that runs Ethereum applications with fast confirmation. Its developers later launched a successor, Sonic.',
    celestia:
      'Celestia publishes the transaction data of other blockchains so that anyone can check it. TIA pays for that space and is used for staking.',
  }),
);

/** The links use the reserved domain `example`, which resolves nowhere. */
export function getSimulatedProfile(coinId: string): FeedProfile {
  const description = DESCRIPTIONS.get(coinId);
  if (!description) return { descriptions: {}, links: [] };
  return {
    descriptions: { en: description },
    links: [
      { kind: 'website', url: `https://${coinId}.example/` },
      { kind: 'whitepaper', url: `https://${coinId}.example/whitepaper` },
      { kind: 'explorer', url: `https://explorer.${coinId}.example/` },
    ],
  };
}
