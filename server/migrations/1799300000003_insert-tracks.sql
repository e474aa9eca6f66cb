-- Up Migration

-- Coordinates are start/finish points from github.com/zaggyai/track_data (MIT). Lengths are
-- published figures for one layout.
INSERT INTO tracks (name, country, town, lat, lng, length_m, website, time_zone) VALUES
  ('Biķernieku trase', 'LV', 'Rīga', 56.96497, 24.22905, 3662, 'https://bksb.lv', 'Europe/Riga'),
  ('Kandavas kartodroms', 'LV', 'Kandava', 57.03162, 22.79511, 1012, NULL, 'Europe/Riga'),
  ('Nemuno žiedas', 'LT', 'Kačerginė', 54.91576, 23.70382, 3350, 'https://lscentras.lt/lt/sporto-bazes/nemuno-ziedas', 'Europe/Vilnius'),
  ('Porsche Ring', 'EE', 'Papsaare', 58.40233, 24.44782, 3172, NULL, 'Europe/Tallinn'),
  ('Aravete kardirada', 'EE', 'Aravete', 59.12431, 25.74604, 1001, NULL, 'Europe/Tallinn'),
  ('Tor Poznań', 'PL', 'Przeźmierowo', 52.42032, 16.80652, 4083, 'https://www.aw.poznan.pl', 'Europe/Warsaw'),
  ('Alastaro Circuit', 'FI', 'Virttaa', 60.97616, 22.65811, 2850, 'https://alastarocircuit.fi', 'Europe/Helsinki'),
  ('Botniaring', 'FI', 'Jurva', 62.62445, 22.01525, 4014, NULL, 'Europe/Helsinki'),
  ('KymiRing', 'FI', 'Iitti', 60.88195, 26.48501, 4600, NULL, 'Europe/Helsinki'),
  ('Motopark Raceway', 'FI', 'Virtasalmi', 62.05765, 27.56001, 3516, NULL, 'Europe/Helsinki'),
  ('Kemoran moottorirata', 'FI', 'Veteli', 63.42024, 23.98305, 2733, 'https://kemora.fi', 'Europe/Helsinki');
