import type { DemoText } from './demoText.js';

export const nl: DemoText = {
  publishers: ['Demo Nieuws', 'Demo Courant', 'Demo Beurs'],
  rises: [
    [
      '{coin} stijgt {change} naar {price} door instroom in fondsen',
      '{coin}-koers stijgt naar {price} na een dag vol aankopen',
    ],
    ['{coin} wint {change} en verslaat het weekgemiddelde'],
    ['Kopers keren terug en tillen {coin} naar {price}'],
    ['{coin} stijgt {change} in een brede opmars'],
  ],
  falls: [
    [
      '{coin} daalt {change} naar {price} door winstnemingen',
      '{coin}-koers zakt naar {price} bij weinig handel',
    ],
    ['{coin} levert {change} in na een sterke reeks'],
    ['Verkopers drukken {coin} naar {price}'],
    ['{coin} daalt {change} nu de risicobereidheid afneemt'],
  ],
  reports: [
    [
      'Transactiekosten van {coin} een derde lager na netwerkupgrade',
      'Netwerkupgrade verlaagt transactiekosten van {coin} met een derde',
    ],
    ['Aantal actieve {coin}-adressen op hoogste punt van het kwartaal'],
    [
      'Betaaldienst Examplepay brengt {coin} naar webwinkels',
      'Webwinkels accepteren {coin} via betaaldienst Examplepay',
    ],
    ['Ontwikkelaars van {coin} prikken datum voor nieuw testnet'],
    ['Jarenlang slapende {coin}-wallet verplaatst zijn saldo'],
    ['Bewaarbank opent {coin}-rekeningen voor pensioenfondsen'],
  ],
  analyses: [
    ['Analyse: wat slinkende beursvoorraden zeggen over de vraag naar {coin}'],
    ['Koersanalyse {coin}: de niveaus die tellen rond {price}'],
    ['Opinie: {coin} heeft gebruikers harder nodig dan krantenkoppen'],
  ],
  incident: [
    'Demo Exchange pauzeert opnames van {coin} na hack',
    'Hack bij Demo Exchange: opnames van {coin} stilgelegd',
  ],
  summary: '{coin} noteerde {price}, een verandering van {change} in 24 uur.',
  paragraphs: [
    'Handelaren spreken van een rustige markt, met meer volume in de spothandel dan in derivaten.',
    'Eén dag zegt weinig over de richting van {coin}. Cryptokoersen kunnen in beide richtingen hard bewegen.',
  ],
  notice: 'Dit is een demo-artikel. De uitgever, de gebeurtenissen en de koersen zijn gesimuleerd.',
};
