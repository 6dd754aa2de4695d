import type { DemoText } from './demoText.js';

export const es: DemoText = {
  publishers: ['Demo Diario', 'Demo Noticias', 'Demo Mercados'],
  rises: [
    [
      '{coin} sube un {change} hasta {price} por la entrada de fondos',
      '{coin} sube a {price} tras una jornada de compras',
    ],
    ['{coin} gana un {change} y supera su media semanal'],
    ['Los compradores vuelven a {coin} y lo llevan a {price}'],
    ['{coin} sube un {change} en un avance generalizado'],
  ],
  falls: [
    [
      '{coin} cae un {change} hasta {price} por la toma de beneficios',
      '{coin} cae a {price} con poco volumen',
    ],
    ['{coin} cede un {change} tras una buena racha'],
    ['Las ventas empujan a {coin} hasta {price}'],
    ['{coin} cae un {change} ante el menor apetito por el riesgo'],
  ],
  reports: [
    [
      'Las comisiones de {coin} bajan un tercio tras la actualización de la red',
      'La actualización de la red reduce un tercio las comisiones de {coin}',
    ],
    ['Las direcciones activas de {coin} marcan el máximo del trimestre'],
    [
      'Examplepay incorpora {coin} a los pagos en tiendas en línea',
      'Las tiendas en línea ya aceptan pagos con {coin} mediante Examplepay',
    ],
    ['Los desarrolladores de {coin} ponen fecha a la próxima red de pruebas'],
    ['Una cartera de {coin} inactiva durante años mueve su saldo'],
    ['Un banco custodio abre cuentas de {coin} a los fondos de pensiones'],
  ],
  analyses: [
    ['Análisis: qué dicen las reservas de los exchanges sobre la demanda de {coin}'],
    ['Análisis de {coin}: los niveles clave en torno a {price}'],
    ['Opinión: {coin} necesita usuarios más que titulares'],
  ],
  incident: [
    'Demo Exchange suspende los retiros de {coin} tras un hackeo',
    'Hackeo en Demo Exchange: la plataforma suspende los retiros de {coin}',
  ],
  summary: '{coin} cotizaba a {price}, con una variación del {change} en 24 horas.',
  paragraphs: [
    'Las mesas de negociación describen una sesión ordenada, con más volumen al contado que en derivados.',
    'Un solo día dice poco del rumbo de {coin}. Los precios de las criptomonedas pueden moverse con fuerza en ambas direcciones.',
  ],
  notice: 'Este artículo es una demostración. El medio, los hechos y los precios son simulados.',
};
