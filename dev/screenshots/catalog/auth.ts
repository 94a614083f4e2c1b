import type { Screen, StepContext } from '../screen';
import { pressButtons } from '../steps';

async function submitEmail({ page, strings }: StepContext, email: string): Promise<void> {
  await page.getByLabel(strings.auth.signIn.email).fill(email);
  await page.getByRole('button', { name: strings.auth.signIn.sendCode }).click();
}

async function enterCode(context: StepContext, email: string, code: string): Promise<void> {
  await submitEmail(context, email);
  await context.page.getByLabel(context.strings.auth.verify.code).fill(code);
}

const signedOut = { account: null, path: '/sign-in' };
const unregistered = { account: 'unregistered', path: '/register' };

export const screens: Screen[] = [
  { name: 'sign-in', ...signedOut },
  {
    name: 'sign-in-invalid',
    ...signedOut,
    steps: (context) => submitEmail(context, 'mina@example'),
  },
  { name: 'code', ...signedOut, steps: (context) => enterCode(context, 'mina@example.com', '482') },
  {
    name: 'code-incorrect',
    ...signedOut,
    steps: (context) =>
      enterCode(context, 'seongsu.sneaker.collector.1997@mail.example.com', '000000'),
  },
  { name: 'registration', ...unregistered },
  {
    name: 'registration-complete',
    ...unregistered,
    async steps({ page, strings: { auth } }) {
      await page.getByLabel(auth.nickname.label).fill('성수동.collector');
      await page.getByText(auth.nickname.available).waitFor();
      await page.getByRole('checkbox', { name: auth.consent.all }).click();
    },
  },
  {
    name: 'registration-invalid',
    ...unregistered,
    async steps({ page, strings: { auth } }) {
      await page.getByLabel(auth.nickname.label).fill('hanul.athletic');
      await page.getByText(auth.nickname.reserved).waitFor();
      await page.getByRole('button', { name: auth.registration.submit }).click();
    },
  },
  {
    name: 'registration-leave',
    ...unregistered,
    steps: pressButtons(({ common }) => [common.actions.back]),
  },
];
