/** A small personality test, as a file. Some checks name its lines. */
export const SAMPLE_TEST = `id: deneme
title: Gece misin, gündüz mü?
intro: İki soruda bakalım.
group: mystic
emblem: owl
outcomes:
  - key: gece
    title: Gece
    text: Sessizliği seversin.
  - key: gunduz
    title: Gündüz
    emblem: mdi:white-balance-sunny
    motto: Işık bende.
    text: Işığı seversin.
questions:
  - text: Perde?
    options:
      - label: Kapalı
        weights: { gece: 2 }
      - label: Açık
        weights: { gunduz: 2 }
  - text: Çay?
    options:
      - label: Koyu
        weights: { gece: 2 }
      - label: Paşa çayı
        weights: { gunduz: 2, gece: 1 }
`;
