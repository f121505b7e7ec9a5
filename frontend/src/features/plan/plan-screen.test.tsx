import { fireEvent, render, screen } from '@testing-library/react-native';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';

// First, since it replaces the fleet store.
import { perform, piece, startWithEmptyDevice } from '@/stores/jobs/testing/device';
import { createJob, setLocked, updateJob, useJob } from '@/stores/jobs';

import { PlanScreen } from './plan-screen';

const press = (name: string | RegExp) => perform(() => fireEvent.press(screen.getByRole('button', { name })));
const cards = () => screen.queryAllByRole('button', { name: /Load \d/ });
const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

function OpenPlan({ id }) {
  const view = useJob(id);
  return view.status === 'ready' && <PlanScreen view={view} />;
}

async function showPlanOf(pieces, changes = {}) {
  await startWithEmptyDevice();
  const id = await perform(() => createJob({ name: 'Mill', pieces }));
  await perform(() => updateJob(id, (job) => ({ ...job, ...changes })));
  render(<OpenPlan id={id} />);
  await press('Stack');
  return id;
}

it('lists own trucks before broker trucks', async () => {
  await showPlanOf([piece('Press', { qty: 3 })]);
  expect(screen.getByText('The fewest possible trucks.')).toBeOnTheScreen();
  expect(headings()).toEqual(['Plan', 'Own trucks · 2', 'Broker trucks · 1']);
});

it('claims no bound once it is out of date, and Re-stack drops the piece that was left out', async () => {
  const id = await showPlanOf([piece('A'), piece('B')]);
  await perform(() =>
    updateJob(id, (job) => ({ ...job, pieces: [job.pieces[0], { ...job.pieces[1], included: false }] })),
  );
  expect(screen.getByText('Changed since this plan was made: the pieces.')).toBeOnTheScreen();
  expect(screen.queryByText(/fewest possible/)).toBeNull();
  expect(cards()).toHaveLength(2);

  await press('Re-stack');
  expect(screen.queryByText('This plan is out of date')).toBeNull();
  expect(cards()).toHaveLength(1);
});

it('shows every load again when the chosen filter empties', async () => {
  const id = await showPlanOf([piece('A'), piece('B')]);
  await perform(() => setLocked(id, 2, true));
  fireEvent.press(screen.getByRole('radio', { name: 'Locked 1' }));
  expect(cards()).toHaveLength(1);
  await press('Undo lock');
  expect(cards()).toHaveLength(2);
});

it('counts the rows that failed on import, and reads in the units of the job', async () => {
  await showPlanOf([piece('A'), piece('Kiln', { weightLb: 400_000 })], { badRowCount: 2, units: 'metric' });
  expect(screen.getByText('2 rows of the list could not be read')).toBeOnTheScreen();
  expect(screen.getByText('1 piece is on no load')).toBeOnTheScreen();
  expect(screen.getByText(/^181,437 kg is over the largest payload/)).toBeOnTheScreen();
});

it('filters by group, and names it on the cards', async () => {
  const light = { weightLb: 900 };
  await showPlanOf([piece('A', { ...light, group: '10' }), piece('B', { ...light, group: '2' })]);
  expect(screen.getAllByText(/^Load \d/).map(({ props }) => props.children)).toEqual([
    'Load 1 · Group 2',
    'Load 2 · Group 10',
  ]);
  fireEvent.press(screen.getByRole('radio', { name: 'Group 10' }));
  expect(cards()).toHaveLength(1);
  expect(screen.getByText('Load 2 · Group 10')).toBeOnTheScreen();
});

it('says which trucks to book with the spread, and what overhangs', async () => {
  await showPlanOf(
    [
      piece('Press', { weightLb: 20_000, lengthIn: 500, qty: 2 }),
      piece('Beam', { lengthIn: 600, weightLb: 46_000 }),
    ],
    {
      equipmentSwitches: Object.fromEntries(
        ['own', ...STARTER_EQUIPMENT.slice(1).map(({ id }) => id)].map((id) => [id, false]),
      ),
    },
  );
  expect(screen.getByText('2 × Flatbed 48')).toBeOnTheScreen();
  expect(screen.getByText('1 × Flatbed 48, with spread axles')).toBeOnTheScreen();
  expect(screen.getByText(/^Overhang 2' /)).toBeOnTheScreen();
});
