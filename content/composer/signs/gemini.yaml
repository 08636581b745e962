gifts: [iç sesin]
guidance:
  - <aim> için kendine zaman tanı.
