import { EMPTY_ANSWERS } from './planAnswers';
import { createPlanFormSchema, getChangedAnswers, getPlanFormValues } from './planForm';

const REGION = { currency: 'BRL', decimalSeparator: ',' };
const ANSWERS = { ...EMPTY_ANSWERS, why: 'Sales', how_much: { amount: '1.500', currency: 'KWD' } };

test("an empty plan starts from the device's currency", () => {
  expect(getPlanFormValues(EMPTY_ANSWERS, REGION)).toMatchObject({ amount: '', currency: 'BRL' });
});

test('an untouched form changes no answer', () => {
  const submitted = createPlanFormSchema(',').parse(getPlanFormValues(ANSWERS, REGION));
  expect(getChangedAnswers(ANSWERS, submitted)).toEqual({});
});

test('an emptied amount clears How much', () => {
  const values = { ...getPlanFormValues(ANSWERS, REGION), amount: ' ' };
  expect(getChangedAnswers(ANSWERS, createPlanFormSchema(',').parse(values))).toEqual({
    how_much: null,
  });
});

test('an invalid amount is an error of the amount field', () => {
  const values = { ...getPlanFormValues(ANSWERS, REGION), amount: '9,5', currency: 'JPY' };
  expect(createPlanFormSchema(',').safeParse(values).error?.issues).toMatchObject([
    { path: ['amount'], message: 'JPY has no decimals' },
  ]);
});
