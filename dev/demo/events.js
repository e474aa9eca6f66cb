// Invented events at real tracks. `days` is the first and last day, relative to today.

const buildCupRound = round => ({
  title: {
    en: `Amber Cup, round ${round}`,
    lv: `Dzintara kauss, ${round}. posms`,
    lt: `Gintaro taurė, ${round} etapas`,
    et: `Merevaigu karikas, ${round}. etapp`,
  },
  info: {
    en: 'The paddock opens the evening before at 18:00.\nTechnical inspection starts at 08:00.\nTransponders can be rented at the race office.\nRegulations: https://daugava-moto.example/rules',
    lt: 'Dalyvių parkas atidaromas išvakarėse 18:00.\nTechninė komisija pradeda darbą 08:00.\nDaviklius galima išsinuomoti sekretoriate.',
  },
  type: 'race',
  organizer: 'daugava',
  priceAmount: 165,
  isMinimumPrice: true,
  isCupRound: true,
});

const buildPitBikeRound = round => ({
  title: { en: `Pit Bike Cup, round ${round}`, lv: `Pitbaiku kauss, ${round}. posms` },
  type: 'race',
  organizer: 'kurzeme',
  classes: ['pitbike'],
  priceAmount: 45,
});

const EVENING_SESSION = {
  title: {
    en: 'Evening track session',
    lv: 'Vakara treniņš',
    lt: 'Vakarinė treniruotė',
    et: 'Õhtune treening',
  },
  type: 'training',
  organizer: 'daugava',
  track: 'Biķernieku trase',
  times: ['17:00', '21:00'],
  priceAmount: 60,
};

const OPEN_DAY = {
  title: { en: 'Open track day', lt: 'Atvira treniruočių diena' },
  type: 'training',
  organizer: 'zaibo',
  track: 'Nemuno žiedas',
  priceAmount: 95.5,
};

const BEGINNERS_DAY = {
  title: { en: 'Beginners’ day', et: 'Algajate päev' },
  type: 'training',
  organizer: 'laanemere',
  track: 'Porsche Ring',
  priceAmount: 0,
};

export const DEMO_EVENTS = [
  { ...buildCupRound(5), track: 'Porsche Ring', days: [-380, -379], isAttended: true },
  { ...buildCupRound(1), track: 'Biķernieku trase', days: [-42, -41], isAttended: true },
  { ...buildPitBikeRound(1), track: 'Aravete kardirada', days: [-28, -28] },
  { ...EVENING_SESSION, days: [-10, -10], isAttended: true },
  {
    ...buildCupRound(2),
    track: 'Nemuno žiedas',
    days: [-5, -4],
    isAttended: true,
    hasGallery: true,
  },
  { ...buildPitBikeRound(2), track: 'Kandavas kartodroms', days: [0, 1], hasLivestream: true },
  { ...EVENING_SESSION, days: [4, 4], additionalDays: [11, 18, 25, 39, 46, 53] },
  {
    ...buildCupRound(3),
    track: 'Porsche Ring',
    days: [6, 8],
    deadlineDay: 3,
    changeNote: 'The gate opens at 07:00.',
    isAttended: true,
    hasLivestream: true,
  },
  { ...OPEN_DAY, days: [7, 7], isAttended: true },
  { ...BEGINNERS_DAY, days: [16, 16], deadlineDay: 12 },
  {
    ...buildCupRound(6),
    title: {
      en: 'Amber Endurance',
      lv: 'Dzintara izturības brauciens',
      lt: 'Gintaro ištvermės lenktynės',
    },
    track: 'Biķernieku trase',
    days: [20, 20],
    isAttended: true,
    postponementReason: 'We are waiting for the track licence.',
  },
  {
    ...OPEN_DAY,
    title: { en: 'Two days in Poznań', lt: 'Dvi dienos Poznanėje' },
    track: 'Tor Poznań',
    priceAmount: 290,
    days: [16, 17],
    movedToDays: [23, 24],
    isAttended: true,
  },
  {
    ...EVENING_SESSION,
    days: [32, 32],
    isAttended: true,
    cancellationReason: 'The track is being resurfaced.',
  },
  { ...buildCupRound(4), track: 'Nemuno žiedas', days: [42, 43] },
  { ...buildPitBikeRound(3), track: 'Aravete kardirada', days: [49, 49] },
  {
    ...BEGINNERS_DAY,
    title: { en: 'Gulf Trophy', et: 'Lahe karikas' },
    type: 'race',
    track: 'KymiRing',
    priceAmount: 240,
    days: [57, 59],
  },
  { ...OPEN_DAY, days: [70, 70] },
  { ...buildCupRound(5), track: 'Biķernieku trase', days: [84, 85] },
];
