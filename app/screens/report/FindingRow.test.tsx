import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../locales/i18n';
import { FindingRow } from './FindingRow';

const source = { kind: 'entry', entryId: 'e', number: 2, fromImage: false };
const finding = {
  section: 'risks',
  severity: 'caution',
  text: 'The seller refuses a test.',
  why: 'A fault could go unseen.',
  advice: 'Insist.',
  citations: [
    { source, quote: 'Can I try it?', byBuyer: true },
    { source, quote: 'No' },
  ],
};

test('a risk previews the seller’s words, and opens to the whole exchange', async () => {
  render(<FindingRow finding={finding} />);
  expect(await screen.findByRole('button')).toHaveTextContent(/refuses a test\.“No”/);
  fireEvent.press(screen.getByRole('button'));
  expect(screen.root).toHaveTextContent(/“Can I try it\?”Your question“No”Seller, entry 2.*A fault could go unseen.*Insist/);
});

test('the quote of a deleted entry shows as removed', async () => {
  render(<FindingRow finding={{ ...finding, citations: [{ source, quote: null }] }} />);
  fireEvent.press(await screen.findByRole('button'));
  expect(screen.getByText('Quote removed')).toBeOnTheScreen();
});
