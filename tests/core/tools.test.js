import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { airportZone, isKoreanAirport } from '../../includes/airports/Airports';
import { airportPlace } from '../../includes/airports/Places';
import { cameraFor, routeShape } from '../../includes/map/RouteShape';
import { normalizeAddress, toRequest } from '../../includes/roster/Address';
import { readNumber, readNumberList } from '../../includes/TypedValues';
import { coldCorrection } from '../../includes/winter/ColdTemperature';
import { findHoldover, FLUID_TYPES } from '../../includes/winter/Holdover';

const table = file => parse(readFileSync(file), { columns: true });

describe('cold temperature correction', () => {
  test.each(table('tests/support/cold-temperature.csv'))(
    '$heightFt ft at $tempC °C is $tableCorrectionFt ft',
    cell => {
      const correction = coldCorrection({
        elevationFt: 0,
        temperatureC: Number(cell.tempC),
        altitudeFt: Number(cell.heightFt)
      });
      expect(correction).toBe(Number(cell.tableCorrectionFt));
    }
  );

  test('a high aerodrome takes the ICAO form, which corrects more', () => {
    // 5000 × 55.1 / (273 − 40.1 − 9.9) = 1235.4. With the height alone in the denominator it is 1208.6.
    expect(coldCorrection({ elevationFt: 5000, temperatureC: -50, altitudeFt: 10000 })).toBe(1240);
  });

  test.each([
    [5.1, 0],
    [8, 0],
    [5, 10]
  ])('at 5,000 ft, where ISA is 5.1 °C, %d °C gives %d ft', (temperatureC, feet) => {
    expect(coldCorrection({ elevationFt: 5000, temperatureC, altitudeFt: 8000 })).toBe(feet);
  });
});

describe('holdover', () => {
  test.each(FLUID_TYPES)(
    'every Type %s row holds from its lower edge up to, not at, its upper edge',
    fluidType => {
      for (const row of table('data/holdover.csv').filter(each => each.fluidType === fluidType)) {
        const variant = row.surface_or_fluid;
        const lookUp = temperatureC =>
          findHoldover({ ...row, temperatureC, surface: variant, speed: variant.split('-')[2] ?? 'low' });
        const [lower, upper] = [Number(row.tempMinC || -60), Number(row.tempMaxC || 60)];

        expect(lookUp(lower)).toMatchObject({
          minMinutes: Number(row.minMinutes),
          maxMinutes: Number(row.maxMinutes)
        });
        expect(lookUp(upper - 0.1)).toBe(lookUp(lower));
        if (row.tempMinC) expect(lookUp(lower - 0.1)).not.toBe(lookUp(lower));
        if (row.tempMaxC) expect(lookUp(upper)).not.toBe(lookUp(lower));
      }
    }
  );

  test.each([
    ['snow', 'heavy'],
    ['freezing_rain', 'moderate'],
    ['freezing_rain', 'heavy'],
    ['ice_pellets', 'light'],
    ['hail', 'light']
  ])('%s, %s, has no time', (precip, intensity) => {
    const conditions = {
      precip,
      intensity,
      temperatureC: -2,
      concentration: '100/0',
      surface: 'aluminum',
      speed: 'low'
    };
    expect(FLUID_TYPES.map(fluidType => findHoldover({ ...conditions, fluidType }))).toEqual([
      null,
      null,
      null,
      null
    ]);
  });
});

test('every airport of the table has its zone, country and position', () => {
  const isRight = ({ iata, tz, country, name, lat }) =>
    airportZone(iata)?.name === tz &&
    isKoreanAirport(iata) === (country === 'KR') &&
    name.startsWith(airportPlace(iata).name) &&
    Math.abs(airportPlace(iata).lat - lat) < 0.01;
  expect(table('data/airports.csv').filter(airport => !isRight(airport))).toEqual([]);
});

test('ICN to SEA crosses the date line the short way, with the camera over the Pacific', () => {
  const { line, initialBearing } = routeShape(['ICN', 'SEA']);
  expect(initialBearing).toBeCloseTo(40.7, 1);
  expect(line.slice(1).every(([lon], index) => lon > line[index][0] && lon - line[index][0] < 5)).toBe(true);
  expect(cameraFor(line, { width: 360, height: 300 }).centre[0]).toBeCloseTo(-177.9, 1);
});

describe('typed input', () => {
  test.each([
    ['−30', -30],
    ['- 2.5', -2.5],
    ['７０', 70],
    ['3,000', 3000],
    ['-3,5', null],
    ['1e2', null],
    ['', null]
  ])('the number %j is %j', (text, number) => {
    expect(readNumber(text)).toBe(number);
  });

  test.each([
    ['3,000', [3000]],
    ['3,000, 4,500\n12,000 ft', [3000, 4500, 12000]],
    ['3000,4000', [3000, 4000]],
    ['500,800', [500, 800]],
    ['3 000', null],
    ['3.000', null],
    ['FL100', null]
  ])('the altitudes %j are %j', (text, altitudes) => {
    expect(readNumberList(text)).toEqual(altitudes);
  });

  test.each([
    ' WEBCAL://Crew.Example/a/SeCrEt?k=V ',
    'webcal:// crew.example/a/\nSeCrEt?k=V',
    'Https://crew.example/a/SeCrEt?k=V\u200B'
  ])('the address %j', typed => {
    expect(normalizeAddress(typed)).toBe('https://crew.example/a/SeCrEt?k=V');
  });

  test.each(['', 'crew.example/a', 'ftp://crew.example', 'file:///a.ics', 'https://', 'https://a b/'])(
    '%j is no address',
    typed => {
      expect(() => normalizeAddress(typed)).toThrow('badAddress');
    }
  );

  test('a password moves from the address to a header', () => {
    expect(toRequest(normalizeAddress('webcal://crew:p%40ss@crew.example/a'))).toEqual({
      url: 'https://crew.example/a',
      headers: { Authorization: `Basic ${btoa('crew:p@ss')}` }
    });
  });
});
