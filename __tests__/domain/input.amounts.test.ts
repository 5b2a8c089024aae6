import fc from 'fast-check';
import {parseCents, parseGrams} from '@domain/input/amounts';

fc.configureGlobal({seed: 20270108, numRuns: 500});

const groupThousands = (value: number, separator: string) =>
  value.toLocaleString('en-US').replaceAll(',', separator);

describe('parseGrams', () => {
  test.each([
    '2500',
    '2 500',
    '2\u00A0500',
    '2,500',
    '2.500',
    '2500 g',
    '2500g',
    '2,5 kg',
    '2.5KG',
    ' 2500 ',
  ])('reads %j as 2500 g', input => {
    expect(parseGrams(input)).toEqual({value: 2500});
  });

  test('reads "31,000" as 31000 g, not 31 g', () => {
    expect(parseGrams('31,000')).toEqual({value: 31_000});
  });

  test.each(['2,5', '0,500', '-5', '1e3', '25,00', 'two'])(
    'asks for whole grams given %j',
    input => {
      expect(parseGrams(input)).toEqual({
        problem: expect.stringContaining('whole grams'),
      });
    },
  );

  test('reads any weight with any thousands separator', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 99_999}),
        fc.constantFrom('', ' ', '\u202F', ',', '.'),
        (grams, separator) => {
          expect(parseGrams(groupThousands(grams, separator))).toEqual({
            value: grams,
          });
        },
      ),
    );
  });

  test('reads any weight written in kilograms', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 99_999}), grams => {
        expect(parseGrams(`${grams / 1000} kg`)).toEqual({value: grams});
      }),
    );
  });
});

describe('parseCents', () => {
  test.each([
    ['19,99', 1999],
    ['19.99', 1999],
    ['19,99 €', 1999],
    ['€19.9', 1990],
    ['20,-', 2000],
    ['1 500', 150_000],
    ['1,500.00', 150_000],
    ['1.500,00 EUR', 150_000],
  ])('reads %j as %i cents', (input, expectedCents) => {
    expect(parseCents(input)).toEqual({value: expectedCents});
  });

  test.each(['1,500', '1.500'])('reports %j as ambiguous', input => {
    expect(parseCents(input)).toEqual({
      problem: expect.stringContaining('Write thousands as 1500'),
    });
  });

  test.each(['-1', '1,2345', '$5', '1,2,3'])('rejects %j', input => {
    expect(parseCents(input)).toEqual({
      problem: expect.stringContaining('at most two decimals'),
    });
  });

  test('reads any amount in the Slovak, English and German formats', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 0, max: 9_999_999}),
        fc.constantFrom('sk-SK', 'en-IE', 'de-DE'),
        (cents, locale) => {
          const input = (cents / 100).toLocaleString(locale, {
            style: 'currency',
            currency: 'EUR',
          });
          expect(parseCents(input)).toEqual({value: cents});
        },
      ),
    );
  });
});

test.each([parseGrams, parseCents])(
  '%p returns an integer or a message for any text',
  parse => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9 .,kg€-]{0,9}$/), input => {
        const result: any = parse(input);
        expect(
          Number.isInteger(result.value) || result.problem.length > 0,
        ).toBe(true);
      }),
    );
  },
);
