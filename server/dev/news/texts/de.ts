import type { DemoText } from './demoText.js';

export const de: DemoText = {
  publishers: ['Demo-Kurier', 'Demo-Journal', 'Demo-Börsenblatt'],
  rises: [
    [
      '{coin} steigt dank Fondszuflüssen um {change} auf {price}',
      '{coin}-Kurs steigt nach stetigen Käufen auf {price}',
    ],
    ['{coin} legt {change} zu und übertrifft den Wochenschnitt'],
    ['Käufer kehren zurück: {coin} notiert bei {price}'],
    ['{coin} steigt in freundlichem Umfeld um {change}'],
  ],
  falls: [
    [
      '{coin} fällt nach Gewinnmitnahmen um {change} auf {price}',
      '{coin}-Kurs sinkt bei dünnem Handel auf {price}',
    ],
    ['{coin} gibt nach starkem Lauf {change} ab'],
    ['Verkäufer drücken {coin} auf {price}'],
    ['Risikofreude lässt nach: {coin} fällt um {change}'],
  ],
  reports: [
    [
      '{coin}-Gebühren nach Netzwerk-Upgrade um ein Drittel niedriger',
      'Netzwerk-Upgrade senkt {coin}-Gebühren um ein Drittel',
    ],
    ['Aktive {coin}-Adressen erreichen Quartalshoch'],
    [
      'Zahlungsdienst Examplepay bringt {coin} in Onlineshops',
      'Onlineshops akzeptieren {coin} über den Zahlungsdienst Examplepay',
    ],
    ['{coin}-Entwickler nennen Termin für das nächste Testnetz'],
    ['Jahrelang inaktive {coin}-Wallet bewegt ihr Guthaben'],
    ['Depotbank öffnet {coin}-Konten für Pensionsfonds'],
  ],
  analyses: [
    ['Analyse: Was sinkende Börsenbestände über die {coin}-Nachfrage verraten'],
    ['{coin}-Kursanalyse: Diese Marken zählen rund um {price}'],
    ['Kommentar: {coin} braucht Nutzer dringender als Schlagzeilen'],
  ],
  incident: [
    'Demo Exchange stoppt {coin}-Auszahlungen nach Hackerangriff',
    'Hackerangriff auf Demo Exchange: {coin}-Auszahlungen gestoppt',
  ],
  summary: '{coin} notierte bei {price}, eine Veränderung von {change} in 24 Stunden.',
  paragraphs: [
    'Händler sprechen von einem geordneten Markt, in dem mehr Volumen auf den Kassahandel als auf Derivate entfiel.',
    'Ein einzelner Tag sagt wenig darüber, wohin sich {coin} bewegt. Kryptokurse können in beide Richtungen stark schwanken.',
  ],
  notice: 'Dies ist ein Demo-Artikel. Herausgeber, Ereignisse und Kurse sind simuliert.',
};
