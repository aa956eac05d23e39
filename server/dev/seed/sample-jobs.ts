export const AIRCRAFT = {
  kingAir: { tailNumber: "N412KA", aircraftType: "King Air B200" },
  cirrus: { tailNumber: "N88SR", aircraftType: "Cirrus SR22" },
  pilatus: { tailNumber: "N731PC", aircraftType: "Pilatus PC-12" },
  tbm: { tailNumber: "N27TB", aircraftType: "TBM 850" },
  citation: { tailNumber: "N525FR", aircraftType: "Citation CJ3" },
  skylane: { tailNumber: "N5521R", aircraftType: "Cessna 182" },
  skyhawk: { tailNumber: "N172FS", aircraftType: "Cessna 172S" },
  seminole: { tailNumber: "N44FS", aircraftType: "Piper Seminole" },
};

/** Completed repairs, oldest first. */
export const PAST_REPAIRS = [
  {
    job: {
      ...AIRCRAFT.cirrus,
      airportIcao: "KAPA",
      budgetCents: 450_00,
      problem: "Battery will not hold a charge after a cold night on the ramp.",
    },
    workSummary:
      "Battery 1 failed its capacity test. Replaced it with the operator's spare. Charging system checked good.",
    review: { stars: 5, text: "On the ramp in half an hour." },
  },
  {
    job: {
      ...AIRCRAFT.kingAir,
      airportIcao: "KDEN",
      budgetCents: 1_240_00,
      problem: "Cabin door warning stays on with the door latched.",
    },
    workSummary:
      "Adjusted the door latch switch and replaced a chafed lead. Warning system checked good.",
    review: { stars: 5, text: "Found a fault that two shops had missed." },
  },
  {
    job: {
      ...AIRCRAFT.tbm,
      airportIcao: "KBJC",
      budgetCents: 700_00,
      problem: "Nose strut is flat, with fluid on the scissors.",
    },
    workSummary:
      "Resealed and serviced the nose strut. No leak after taxi check.",
    review: { stars: 4, text: "Good work. It ran an hour past the estimate." },
  },
  {
    job: {
      ...AIRCRAFT.pilatus,
      airportIcao: "KAPA",
      budgetCents: 950_00,
      problem: "Left pitot heat caution during the before-takeoff check.",
    },
    workSummary:
      "Repaired a corroded connector at the left pitot probe. Heat and leak checks good.",
    review: { stars: 5, text: null },
  },
  {
    job: {
      ...AIRCRAFT.cirrus,
      airportIcao: "KLMO",
      budgetCents: 380_00,
      problem: "Rough on the right magneto, with a 300 rpm drop.",
    },
    workSummary:
      "Cleaned and gapped two fouled plugs. Magneto check within limits.",
    review: { stars: 5, text: "Clear photos and a clear explanation." },
  },
  {
    job: {
      ...AIRCRAFT.citation,
      airportIcao: "KDEN",
      budgetCents: 1_600_00,
      problem: "Right brake is dragging and hot after taxi.",
    },
    workSummary:
      "Freed a sticking piston and bled the right brake. Taxi check good.",
    review: { stars: 5, text: "Saved our charter. Will hire again." },
  },
  {
    job: {
      ...AIRCRAFT.kingAir,
      airportIcao: "KCFO",
      budgetCents: 860_00,
      problem: "Fuel drips from the left nacelle sump drain.",
    },
    workSummary: "Replaced the drain valve seal. No leak after 30 minutes.",
    review: { stars: 5, text: null },
  },
  {
    job: {
      ...AIRCRAFT.tbm,
      airportIcao: "KAPA",
      budgetCents: 800_00,
      problem: "Left wing de-ice boot does not inflate.",
    },
    workSummary:
      "Cleared water from the supply line and patched one pinhole. All boots cycle.",
    review: { stars: 5, text: "Came out in the snow at six in the morning." },
  },
  {
    job: {
      ...AIRCRAFT.pilatus,
      airportIcao: "KBJC",
      budgetCents: 650_00,
      problem: "Both landing lights are out before a night leg.",
    },
    workSummary: "Replaced the landing light relay. Both lights checked good.",
    review: { stars: 5, text: null },
  },
];

export type PastRepair = (typeof PAST_REPAIRS)[number];
