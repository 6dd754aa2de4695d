import type { DemoText } from './demoText.js';

export const tr: DemoText = {
  publishers: ['Demo Haber', 'Demo Bülten', 'Demo Piyasa'],
  rises: [
    [
      '{coin} fon girişleriyle {change} yükseldi: fiyat {price}',
      '{coin} alımların etkisiyle {price} seviyesine yükseldi',
    ],
    ['{coin} {change} değer kazanarak haftalık ortalamasını geçti'],
    ['Alıcılar geri döndü: {coin} {price} seviyesinde'],
    ['{coin} güne {change} yükselişle başladı'],
  ],
  falls: [
    [
      '{coin} kâr satışlarıyla {change} düştü: fiyat {price}',
      '{coin} zayıf hacimle {price} seviyesine düştü',
    ],
    ['{coin} güçlü performansın ardından {change} geriledi'],
    ['Satış baskısı sürüyor: {coin} {price} seviyesinde'],
    ['Risk iştahı azalınca {coin} {change} düştü'],
  ],
  reports: [
    [
      'Ağ güncellemesi sonrası {coin} işlem ücretleri üçte bir azaldı',
      '{coin} işlem ücretleri ağ güncellemesiyle üçte bir azaldı',
    ],
    ['Aktif {coin} adresleri çeyreğin zirvesine ulaştı'],
    [
      'Ödeme şirketi Examplepay, internet alışverişlerine {coin} desteği ekledi',
      'Examplepay internet alışverişlerinde {coin} ile ödeme desteği başlattı',
    ],
    ['{coin} geliştiricileri yeni test ağı için tarih verdi'],
    ['Yıllardır hareketsiz olan {coin} cüzdanı uyandı'],
    ['Saklama bankası emeklilik fonlarına {coin} hesabı açıyor'],
  ],
  analyses: [
    ['Analiz: Azalan borsa rezervleri {coin} talebi hakkında ne söylüyor?'],
    ['{coin} fiyat analizi: {price} çevresindeki kritik seviyeler'],
    ['Görüş: {coin} için kullanıcılar manşetlerden daha önemli'],
  ],
  incident: [
    'Demo Exchange, cüzdan saldırısının ardından {coin} çekimlerini durdurdu',
    'Cüzdan saldırısı: Demo Exchange {coin} çekimlerini durdurdu',
  ],
  summary: '{coin} {price} seviyesinde işlem gördü; 24 saatlik değişim {change} oldu.',
  paragraphs: [
    'İşlem masaları piyasanın sakin olduğunu, hacmin büyük bölümünün türev ürünlerden çok spot piyasada gerçekleştiğini belirtti.',
    'Tek bir gün, {coin} fiyatının yönü hakkında pek az şey söyler. Kripto fiyatları iki yönde de sert hareket edebilir.',
  ],
  notice: 'Bu bir demo haberdir. Yayıncı, olaylar ve fiyatlar simülasyondur.',
};
