import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

async function renderMarket(fontScale: number) {
  Dimensions.set({ window: { width: 360, height: 780, scale: 3, fontScale } });
  await renderApp({ url: '/market' });
}

test('the Sell button shows its label at the default text size', async () => {
  await renderMarket(1);

  expect(await screen.findByRole('button', { name: 'Sell' })).toHaveTextContent('Sell');
});

test('the Sell button omits its label when large text needs the width', async () => {
  await renderMarket(1.3);

  expect(await screen.findByRole('button', { name: 'Sell' })).not.toHaveTextContent('Sell');
});
