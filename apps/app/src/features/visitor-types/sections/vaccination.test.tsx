import { screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { useForm } from 'react-hook-form';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { VaccinationSection } from './vaccination';

const values = { buildingId: 'hq', vaccCheck: true, vaccTrust: 'date', vaccToleranceDays: 0 };
const Editor = () => <VaccinationSection form={useForm({ defaultValues: values })} values={values} />;

test('a tolerance of no days still offers the sample passes', async () => {
  const items = [{ id: 'hq', offsets: [{ from: 0, minutes: 0 }] }];
  server.use(http.get(`${ACCOUNT}/buildings`, () => HttpResponse.json({ items, next: null })));
  await renderInConsole(<Editor />);
  expect(await screen.findByRole('button', { name: /sample/i })).toBeTruthy();
});
