import type { DemoText } from './demoText.js';

export const it: DemoText = {
  publishers: ['Demo Notizie', 'Demo Corriere', 'Demo Mercati'],
  rises: [
    [
      '{coin} in rialzo a {price} con gli afflussi nei fondi: guadagna {change}',
      '{coin} in rialzo a {price} dopo una giornata di acquisti',
    ],
    ['{coin} guadagna {change} e supera la media settimanale'],
    ['Tornano gli acquisti su {coin}, che tocca {price}'],
    ['{coin} balza di {change} in un mercato positivo'],
  ],
  falls: [
    [
      '{coin} scende a {price} sulle prese di profitto: perde {change}',
      '{coin} in calo a {price} con scambi ridotti',
    ],
    ['{coin} cede {change} dopo una serie positiva'],
    ['Le vendite spingono {coin} a {price}'],
    ['{coin} scende di {change} mentre cala la propensione al rischio'],
  ],
  reports: [
    [
      'Commissioni {coin} ridotte di un terzo dopo l’aggiornamento della rete',
      'L’aggiornamento della rete taglia di un terzo le commissioni {coin}',
    ],
    ['Indirizzi attivi su {coin} ai massimi del trimestre'],
    [
      'Examplepay porta {coin} nei pagamenti dei negozi online',
      'I negozi online accettano pagamenti in {coin} con Examplepay',
    ],
    ['Gli sviluppatori di {coin} fissano la data della prossima testnet'],
    ['Un wallet {coin} fermo da anni sposta il suo saldo'],
    ['Una banca depositaria apre conti in {coin} ai fondi pensione'],
  ],
  analyses: [
    ['Analisi: cosa dicono le riserve degli exchange sulla domanda di {coin}'],
    ['Analisi del prezzo di {coin}: i livelli chiave intorno a {price}'],
    ['Opinione: a {coin} servono più utenti che titoli'],
  ],
  incident: [
    'Demo Exchange sospende i prelievi di {coin} dopo un attacco hacker',
    'Attacco hacker a Demo Exchange: sospesi i prelievi di {coin}',
  ],
  summary: '{coin} era quotato a {price}, con una variazione di {change} in 24 ore.',
  paragraphs: [
    'Gli operatori descrivono una seduta ordinata, con più volumi sul mercato spot che sui derivati.',
    'Un solo giorno dice poco sulla direzione di {coin}. I prezzi delle criptovalute possono muoversi bruscamente in entrambi i sensi.',
  ],
  notice: 'Questo è un articolo dimostrativo. La testata, i fatti e i prezzi sono simulati.',
};
