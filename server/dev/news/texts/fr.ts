import type { DemoText } from './demoText.js';

export const fr: DemoText = {
  publishers: ['Démo Dépêches', 'Démo Journal', 'Démo Marchés'],
  rises: [
    [
      '{coin} grimpe de {change} à {price}, porté par les fonds',
      '{coin} en hausse à {price} après une journée d’achats',
    ],
    ['{coin} gagne {change} et dépasse sa moyenne hebdomadaire'],
    ['Les acheteurs reviennent sur {coin}, qui atteint {price}'],
    ['{coin} bondit de {change} dans un marché bien orienté'],
  ],
  falls: [
    [
      '{coin} recule de {change} à {price} sur des prises de bénéfices',
      '{coin} en baisse à {price} dans de faibles volumes',
    ],
    ['{coin} cède {change} après une belle série'],
    ['Les vendeurs ramènent {coin} à {price}'],
    ['{coin} recule de {change} sur fond de prudence'],
  ],
  reports: [
    [
      '{coin} : les frais diminuent d’un tiers après la mise à jour du réseau',
      'La mise à jour du réseau {coin} réduit les frais d’un tiers',
    ],
    ['Les adresses actives sur {coin} au plus haut du trimestre'],
    [
      'Examplepay ajoute {coin} aux paiements des boutiques en ligne',
      'Les boutiques en ligne acceptent les paiements en {coin} grâce à Examplepay',
    ],
    ['Les développeurs {coin} fixent la date du prochain réseau de test'],
    ['Un portefeuille {coin} inactif depuis des années se réveille'],
    ['Une banque dépositaire ouvre des comptes {coin} aux fonds de pension'],
  ],
  analyses: [
    ['Analyse : ce que les réserves des plateformes disent de la demande pour {coin}'],
    ['Analyse du cours {coin} : les niveaux à suivre autour de {price}'],
    ['Tribune : {coin} a plus besoin d’utilisateurs que de gros titres'],
  ],
  incident: [
    'Demo Exchange suspend les retraits en {coin} après un piratage',
    'Piratage chez Demo Exchange : les retraits en {coin} sont suspendus',
  ],
  summary: '{coin} s’échangeait à {price}, soit une variation de {change} en 24 heures.',
  paragraphs: [
    'Les salles de marché décrivent une séance calme, avec davantage de volume au comptant que sur les dérivés.',
    'Une seule journée ne dit pas où ira {coin}. Les cours des cryptos peuvent varier fortement dans les deux sens.',
  ],
  notice: 'Cet article est une démonstration. Le média, les faits et les cours sont simulés.',
};
