import { screen, waitFor } from '@testing-library/react-native';
import { buildSchedule } from '../../../../dev/builders.js';
import {
  expectText,
  fillField,
  listTexts,
  openSetting,
  openTab,
  pressButton,
  pressRole,
} from '../../../test/actions.js';
import { launchApp, seeder } from '../../../test/fixture.js';

test('a selected season shows its counts by type and country', async () => {
  await seeder.publishEvent(buildSchedule('2020-06-12'));
  await seeder.publishEvent({
    ...buildSchedule('2020-07-12'),
    trackId: seeder.getTrack('KymiRing').id,
  });
  await launchApp();
  await openTab('Statistics');
  await pressRole('radio', '2020');
  for (const label of ['Races: 2', 'Training days: 0', 'Latvia: 1', 'Finland: 1']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

describe('with a lap time', () => {
  beforeEach(async () => {
    const session = await seeder.signIn({ displayName: 'Rider A' });
    await seeder.saveLapTime(session, seeder.getTrack('KymiRing'));
    await launchApp({ session });
    await openTab('Statistics');
    await expectText('1:32.450');
  });

  test('both rankings are labelled all-time', () => {
    expect(listTexts(/all-time/)).toEqual([
      'Most personal bests · all-time',
      'Fastest laps · all-time',
    ]);
  });

  test("returning to the tab shows another rider's new time", async () => {
    await openTab('Home');
    await seeder.saveLapTime(
      await seeder.signIn({ displayName: 'Rider B' }),
      seeder.getTrack('KymiRing'),
      { timeMs: 90_000 },
    );
    await openTab('Statistics');
    await expectText('1:30.000');
  });

  test('renaming in Profile updates both rankings', async () => {
    await openSetting('Rider A');
    await fillField('Display name', 'Rider B');
    await pressButton('Save');
    await openTab('Statistics');
    await waitFor(() => expect(listTexts(/^Rider /)).toEqual(['Rider B (you)', 'Rider B (you)']));
  });
});
