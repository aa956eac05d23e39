import { loadAirportTable, parseAirportRow } from "./airport-table";
import { foldText } from "./fold-text";
import { REGIONS_BY_CODE } from "./region-codes";
import { searchAirports } from "./search-airports";

function searchIcaoCodes(query) {
  return searchAirports(query).map((airport) => airport.icao);
}

it.each([
  ["den", "KDEN"],
  ["KDEN ", "KDEN"],
  ["denver", "KDEN"],
  ["ANC", "PANC"],
  ["1v6", "K1V6"],
  ["C83", "KC83"],
  ["LHR", "EGLL"],
  ["PBI", "KDJT"],
  ["KPBI", "KDJT"],
  ["montreal", "CYUL"],
  ["MONTRÉAL", "CYUL"],
  ["tromso", "ENTC"],
  ["o’hare", "KORD"],
  ["ohare", "KORD"],
  ["St. Louis", "KSTL"],
  ["Denver Intl", "KDEN"],
  ["metro rocky", "KBJC"],
  ["denver cent", "KAPA"],
  ["Springfield, Illinois", "KSPI"],
  ["austin tx", "KAUS"],
  ["Denver, CO", "KDEN"],
  ["Portland, ME", "KPWM"],
  ["portland or", "KPDX"],
  ["bozeman mt", "KBZN"],
  ["Calgary, AB", "CYYC"],
  ["denver in", "KDEN"],
  ["Ft. Lauderdale FL", "KFLL"],
  ["saint louis", "KSTL"],
  ["McMinnville OR", "KMMV"],
  ["Mc Minnville, Oregon", "KMMV"],
  ["McCall Municipal", "KMYL"],
  ["mccall", "KMYL"],
  ["La Guardia", "KLGA"],
  ["fortworth meacham", "KFTW"],
  ["O Hare Chicago", "KORD"],
  ["Reagan National", "KDCA"],
  ["Grand Canyon National", "KGCN"],
  ["Love Field airport", "KDAL"],
  ["Pagosa Springs airport", "KPSO"],
  ["Pagosa Springs airp", "KPSO"],
  ["Teterboro Municipal Airfield", "KTEB"],
  ["Austin Municipal", "KAUM"],
  ["Idlewild", "KJFK"],
  ["Manassas VA", "KHEF"],
  ["UTTT", "UZTT"],
  ["2V5", "KRYA"],
  ["Denver, CO, USA", "KDEN"],
  ["McAlen", "KMFE"],
  ["Teterbro", "KTEB"],
  ["Scotsdale AZ", "KSDL"],
  ["Van Nyus", "KVNY"],
  ["Long Beech", "KLGB"],
  ["Denver airprot", "KDEN"],
])("lists for %j the airport %s first", (query, expectedIcao) => {
  expect(searchIcaoCodes(query)[0]).toBe(expectedIcao);
});

it("lists a city's main airports before those of the state of the same name", () => {
  expect(searchIcaoCodes("New York").slice(0, 2)).toEqual(["KJFK", "KLGA"]);
});

it.each([
  ["KJRA", "heliport"],
  ["Denver helipad", "heliport"],
  ["W55", "seaplane_base"],
])("marks the first result for %j as a %s", (query, expectedKind) => {
  expect(searchAirports(query)[0].kind).toBe(expectedKind);
});

it("lists an FAA code's airport before the one with the same IATA code", () => {
  expect(searchIcaoCodes("HND")).toEqual(["KHND", "RJTT"]);
});

it.each([
  ["K1V6", "1V6"],
  ["KC83", "C83"],
])("displays %s as %s", (icao, expectedDisplayCode) => {
  expect(searchAirports(icao)[0].displayCode).toBe(expectedDisplayCode);
});

it("returns the same fields as the server", () => {
  expect(searchAirports("KDEN")).toEqual([
    {
      icao: "KDEN",
      displayCode: "KDEN",
      kind: "airport",
      name: "Denver International Airport",
      city: "Denver",
      region: "Colorado",
      timeZone: "America/Denver",
    },
  ]);
});

it.each([
  ["blank text", "  "],
  ["punctuation", "|.*("],
  ["an unknown word", "denver zzqx"],
  ["the middle of a word", "tennial"],
  ["two typos", "Tetrbro"],
])("finds nothing for %s", (_description, query) => {
  expect(searchAirports(query)).toEqual([]);
});

it("maps each postal abbreviation to a region of the table", () => {
  const regions = loadAirportTable().groups.map(([region]) => foldText(region));

  expect(regions).toEqual(
    expect.arrayContaining([...REGIONS_BY_CODE.values()]),
  );
});

it("returns at most 20 airports", () => {
  expect(searchAirports("san")).toHaveLength(20);
});

it.each([0, -1])("finds the row at index %i of the table", (rowIndex) => {
  const table = loadAirportTable();
  const { airport } = parseAirportRow(table, table.rows.at(rowIndex));

  expect(searchAirports(airport.icao)[0]).toEqual(airport);
});
