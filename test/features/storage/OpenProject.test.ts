import { editManifest } from '../../../src/core/pack/editManifest';
import { OpenProject } from '../../../src/features/storage/OpenProject';
import { createFiles } from './testDevice';

const MAIN_PATH = 'functions/main.mcfunction';
const ROOF_PATH = 'functions/roof.mcfunction';

function openProject(functions = { main: 'say old', roof: 'say roof' }) {
  const saveFiles = jest.fn().mockResolvedValue(undefined);
  const project = new OpenProject('id', createFiles(functions), saveFiles);
  const writeMain = (text: string) => project.applyChanges([{ kind: 'writeText', path: MAIN_PATH, text }]);
  return { project, saveFiles, writeMain };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('edits', () => {
  it('shows an unsaved edit in the source', () => {
    const { project, writeMain } = openProject();
    expect(project.source.functions.get('main')?.text).toBe('say old');
    writeMain('say new');
    expect(project.source.functions.get('main')?.text).toBe('say new');
  });

  it('keeps the identity of a file that was not edited', () => {
    const { project, writeMain } = openProject();
    const roofFile = project.source.functions.get('roof');
    writeMain('say new');
    expect(project.source.functions.get('roof')).toBe(roofFile);
  });

  it('keeps the identity of the path list while typing', () => {
    const { project, writeMain } = openProject();
    const { paths } = project;
    writeMain('say new');
    expect(project.paths).toBe(paths);
  });

  it('follows an edit of the engine version', () => {
    const { project } = openProject();
    expect(project.source.engineVersion).toEqual([1, 21, 0]);
    const manifestText = project.readText('manifest.json')!;
    const text = editManifest(manifestText, { minEngineVersion: [1, 19, 0] });
    project.applyChanges([{ kind: 'writeText', path: 'manifest.json', text }]);
    expect(project.source.engineVersion).toEqual([1, 19, 0]);
  });

  it('keeps CRLF line ends after the file was emptied in between', () => {
    const { project, writeMain } = openProject({ main: 'say a\r\n', roof: '' });
    writeMain('');
    writeMain('say b\nsay c');
    expect(new TextDecoder().decode(project.readBytes(MAIN_PATH))).toBe('say b\r\nsay c');
  });

  it('passes the changes to listeners', () => {
    const { project } = openProject();
    const listener = jest.fn();
    project.subscribe(listener);
    project.applyChanges([{ kind: 'delete', path: ROOF_PATH }]);
    expect(listener).toHaveBeenCalledWith([{ kind: 'delete', path: ROOF_PATH }]);
  });

  it.each(['../other/manifest.json', '/etc/file', 'functions', `${MAIN_PATH}/child`])(
    'refuses to write to %s',
    (path) => {
      const { project } = openProject();
      expect(() => project.applyChanges([{ kind: 'writeText', path, text: '' }])).toThrow(RangeError);
    },
  );

  it('applies no change of a group in which a move would overwrite a file', () => {
    const { project } = openProject();
    expect(() =>
      project.applyChanges([
        { kind: 'writeText', path: MAIN_PATH, text: 'say new' },
        { kind: 'move', path: MAIN_PATH, destinationPath: ROOF_PATH },
      ]),
    ).toThrow(RangeError);
    expect(project.readText(MAIN_PATH)).toBe('say old');
  });
});

describe('saving', () => {
  it('saves one second after an edit', async () => {
    const { project, writeMain } = openProject();
    writeMain('say new');
    await jest.advanceTimersByTimeAsync(999);
    expect(project.saveStatus).toBe('saving');
    await jest.advanceTimersByTimeAsync(1);
    expect(project.saveStatus).toBe('saved');
  });

  it('saves within five seconds of continuous typing', async () => {
    const { saveFiles, writeMain } = openProject();
    for (let keystroke = 0; keystroke < 10; keystroke++) {
      writeMain(`say ${keystroke}`);
      await jest.advanceTimersByTimeAsync(500);
    }
    expect(saveFiles).toHaveBeenCalledTimes(1);
  });

  it('writes only the files that changed', async () => {
    const { project, saveFiles, writeMain } = openProject();
    writeMain('say new');
    await project.flush();
    expect([...saveFiles.mock.calls[0][0].keys()]).toEqual([MAIN_PATH]);
  });

  it('reports a failed save', async () => {
    const { project, saveFiles, writeMain } = openProject();
    saveFiles.mockRejectedValueOnce(new Error('ENOSPC'));
    writeMain('say new');
    await project.flush();
    expect(project.saveStatus).toBe('failed');
  });

  it('writes the edits of a failed save on retry', async () => {
    const { project, saveFiles, writeMain } = openProject();
    saveFiles.mockRejectedValueOnce(new Error('ENOSPC'));
    writeMain('say new');
    await project.flush();
    await project.flush();
    expect([...saveFiles.mock.calls[1][0].keys()]).toEqual([MAIN_PATH]);
  });

  it('does not count an edit made during a save as saved', async () => {
    const { project, saveFiles, writeMain } = openProject();
    saveFiles.mockImplementationOnce(async () => writeMain('say later'));
    writeMain('say new');
    await project.flush();
    expect(project.saveStatus).toBe('saving');
  });
});
