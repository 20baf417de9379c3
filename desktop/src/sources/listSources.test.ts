import { FakeWindowSystem } from '../../../dev/fakeComputer/FakeWindowSystem';
import { listSources } from './listSources';

function listSourcesWith(window) {
  const windowSystem = new FakeWindowSystem();
  windowSystem.addWindow({ id: 'new', ...window });
  return listSources(windowSystem);
}

it('lists a Retina display with its size in physical pixels', () => {
  const windowSystem = new FakeWindowSystem();
  const bounds = { x: 0, y: 0, width: 1440, height: 900 };
  windowSystem.setDisplays([{ id: 'retina', bounds, pixelRatio: 2, isPrimary: true }]);
  expect(listSources(windowSystem).displays).toEqual([
    {
      source: { kind: 'screen', targetId: 'retina', label: '1' },
      width: 2880,
      height: 1800,
      isPrimary: true,
    },
  ]);
});

it('lists each application once, with its window count', () => {
  expect(listSourcesWith({ applicationName: 'Reader' }).applications).toEqual([
    { source: { kind: 'app', targetId: 'Reader', label: 'Reader' }, windowCount: 2 },
    { source: { kind: 'app', targetId: 'Easel', label: 'Easel' }, windowCount: 1 },
  ]);
});

it('labels a window without a title with its application', () => {
  const { windows } = listSourcesWith({ title: ' ', applicationName: 'Krita' });
  expect(windows[0].source.label).toBe('Krita');
});

it('truncates a long title between code points', () => {
  const { windows } = listSourcesWith({ title: `a${'🎨'.repeat(300)}` });
  expect(windows[0].source.label).toBe(`a${'🎨'.repeat(199)}`);
});
