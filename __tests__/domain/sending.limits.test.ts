import {contentSchema} from '@domain/sending/schemas';
import {
  buildContent,
  PAST_LIMIT_CASES,
  WITHIN_LIMIT_CASES,
} from '../support/sending';

test.each(WITHIN_LIMIT_CASES)('accepts %j', overrides => {
  expect(contentSchema.validateSync(buildContent(overrides))).toMatchObject(
    overrides,
  );
});

test.each(PAST_LIMIT_CASES)('rejects %j', (overrides, path, message) => {
  expect(() => contentSchema.validateSync(buildContent(overrides))).toThrow(
    expect.objectContaining({path, message}),
  );
});

test('leaves the house number 683/86 unchanged', () => {
  expect(contentSchema.validateSync(buildContent()).recipient.number).toBe(
    '683/86',
  );
});

test('ignores the IBAN without cash on delivery', () => {
  expect(
    contentSchema.validateSync(buildContent({codIban: 'invalid'})).codIban,
  ).toBeUndefined();
});
