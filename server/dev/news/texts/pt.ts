import type { DemoText } from './demoText.js';

export const pt: DemoText = {
  publishers: ['Demo Notícias', 'Demo Gazeta', 'Demo Finanças'],
  rises: [
    [
      '{coin} sobe {change} e chega a {price} com entrada de fundos',
      '{coin} sobe para {price} após dia de compras',
    ],
    ['{coin} avança {change} e supera a média semanal'],
    ['Compradores voltam e levam {coin} a {price}'],
    ['{coin} sobe {change} em dia positivo para o setor'],
  ],
  falls: [
    [
      '{coin} cai {change} e vai a {price} com realização de lucros',
      '{coin} cai para {price} em dia de pouco volume',
    ],
    ['{coin} devolve {change} após sequência de altas'],
    ['Pressão vendedora leva {coin} a {price}'],
    ['{coin} cai {change} com menor apetite por risco'],
  ],
  reports: [
    [
      'Taxas de {coin} diminuem um terço após atualização da rede',
      'Atualização da rede reduz em um terço as taxas de {coin}',
    ],
    ['Endereços ativos de {coin} atingem o maior nível do trimestre'],
    [
      'Examplepay leva {coin} aos pagamentos de lojas virtuais',
      'Lojas virtuais passam a aceitar pagamentos em {coin} pela Examplepay',
    ],
    ['Desenvolvedores de {coin} marcam data da próxima rede de testes'],
    ['Carteira de {coin} parada há anos movimenta seu saldo'],
    ['Banco custodiante abre contas de {coin} para fundos de pensão'],
  ],
  analyses: [
    ['Análise: o que as reservas das corretoras dizem sobre a demanda por {coin}'],
    ['Análise de {coin}: os níveis que importam perto de {price}'],
    ['Opinião: {coin} precisa mais de usuários do que de manchetes'],
  ],
  incident: [
    'Demo Exchange suspende saques de {coin} após ataque hacker',
    'Ataque hacker faz Demo Exchange suspender saques de {coin}',
  ],
  summary: '{coin} era negociado a {price}, com variação de {change} em 24 horas.',
  paragraphs: [
    'As mesas de operações relatam um dia tranquilo, com mais volume no mercado à vista do que em derivativos.',
    'Um único dia diz pouco sobre o rumo de {coin}. Os preços das criptomoedas podem oscilar muito nas duas direções.',
  ],
  notice: 'Este é um artigo de demonstração. O veículo, os fatos e os preços são simulados.',
};
