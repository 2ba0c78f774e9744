import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Path, Text } from 'react-native-svg';

import { Picker } from '@/components/ui/picker';
import { VectorPicture } from '@/lib/device/output/vector-picture';
import { button, startApp, startProject, tap, type } from '@/testing/phone-app';

afterEach(() => jest.mocked(Keyboard.isVisible).mockRestore?.());

test.each([
  ['dash', Path, { kind: 'path', d: 'M0 0L9 9', stroke: 'ink' }, { dash: '5 3' }],
  ['turn', Text, { kind: 'text', text: '620', x: 5, y: 5, size: 12, tone: 'ink' }, { turnDeg: -90 }],
])('a mark that loses its %s gets a new native node, since iOS would keep it', (_, node, mark, lost) => {
  const picture = (more) => (
    <VectorPicture marks={[{ ...mark, ...more }]} width={9} height={9} viewBox="0 0 9 9" />
  );
  render(picture(lost));
  const before = screen.UNSAFE_getByType(node).instance;
  screen.rerender(picture({ ...lost, x: 6, d: 'M0 0L8 8' }));
  expect(screen.UNSAFE_getByType(node).instance === before).toBe(true);
  screen.rerender(picture({}));
  expect(screen.UNSAFE_getByType(node).instance === before).toBe(false);
});

test('a dropdown’s list keeps clear of the system bars', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 24, bottom: 48, left: 0, right: 0 }}>
      <Picker
        label="Type"
        choices={[{ value: 'room', label: 'Room' }]}
        value={undefined}
        onChoose={() => {}}
      />
    </SafeAreaInsetsContext>,
  );
  await tap('Type: choose');
  const styles = [];
  for (let view = button('Room'); view; view = view.parent) styles.push(StyleSheet.flatten(view.props.style));
  expect(styles).toContainEqual(expect.objectContaining({ paddingTop: 24, paddingBottom: 48 }));
});

test('a question puts the keyboard away, and hides the app without moving its native views', async () => {
  await startApp();
  await tap('Add');
  await type('Name', 'Rossi');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const hidden = () =>
    screen.UNSAFE_root.findAll((view) => view.type === 'View' && view.props['aria-hidden']);
  const before = hidden();
  await tap('Go back');
  await screen.findByRole('button', { name: 'Discard' });
  expect(dismiss).toHaveBeenCalled();
  expect(
    hidden()
      .filter((view) => !before.includes(view))
      .filter((view) => view.findAllByProps({ 'aria-label': 'Name' }).length)
      .map(({ props }) => props.collapsable),
  ).toEqual([false]);
});

test('two taps that arrive together change the screen once', async () => {
  const store = await startApp();
  await startProject('Rossi');
  const twice = async (name: string) => {
    const control = await screen.findByRole('button', { name });
    await act(async () => [1, 2].forEach(() => fireEvent.press(control)));
  };
  await twice('Rectangle');
  await twice('Go back');
  expect(await screen.findByRole('heading', { name: 'Pieces' })).toBeOnTheScreen();
  expect(Object.values(store.getState().projects).map(({ pieces }) => pieces.length)).toEqual([1]);
});
