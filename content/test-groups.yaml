# The groups of the test list, in the order they are shown. A test names its group by id.
- id: mystic
  name: Mistik
- id: dreams
  name: Rüya ve gece
- id: anatolia
  name: Anadolu
- id: love
  name: Aşk ve dostluk
- id: nature
  name: Doğa
- id: inner
  name: İç dünya
