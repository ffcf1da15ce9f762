import type { FileChange } from '../../../src/core/pack/packFiles';
import { getFunctionPath } from '../../../src/core/pack/packPaths';
import { applyUndoableChanges } from '../../../src/features/storage/applyUndoableChanges';
import type { OpenProject } from '../../../src/features/storage/OpenProject';
import { launchDevice, relaunchDevice, type TestDevice } from './testDevice';

/** The text of each function, by name. */
type Functions = Record<string, string>;

/** Runs each operation on real storage and on plain objects, and asserts that the two agree. */
export class StorageModel {
  functions: Functions = { main: 'say old' };
  /** What a relaunch may find: the last successful save, or the whole of a later one that reported failure. */
  private possibleSaves = [this.functions];
  private undoSteps: { undoChanges: () => boolean; before: Functions; after: Functions; names: string[] }[] =
    [];

  private constructor(
    private device: TestDevice,
    private project: OpenProject,
  ) {}

  static async create() {
    const device = await launchDevice();
    return new StorageModel(device, await device.repository.openProject(await device.createProject()));
  }

  editFunction(name: string, text: string) {
    this.applyChange({ kind: 'writeText', path: getFunctionPath(name), text }, [name], {
      ...this.functions,
      [name]: text,
    });
  }

  renameFunction(name: string, newName: string) {
    const { [name]: text, ...otherFunctions } = this.functions;
    if (text === undefined || newName in this.functions) return;
    const change = {
      kind: 'move',
      path: getFunctionPath(name),
      destinationPath: getFunctionPath(newName),
    } as const;
    this.applyChange(change, [name, newName], { ...otherFunctions, [newName]: text });
  }

  deleteFunction(name: string) {
    const { [name]: text, ...otherFunctions } = this.functions;
    if (text !== undefined)
      this.applyChange({ kind: 'delete', path: getFunctionPath(name) }, [name], otherFunctions);
  }

  /** Undoes the change at `index`, counted from the latest. An undo may refuse, but never overwrite a later edit. */
  undoChange(index: number) {
    const [step] = this.undoSteps.splice(index, 1);
    if (!step?.undoChanges()) return;
    this.functions = { ...this.functions };
    for (const name of step.names) {
      expect(this.functions[name]).toBe(step.after[name]);
      const text = step.before[name];
      if (text === undefined) delete this.functions[name];
      else this.functions[name] = text;
    }
  }

  async saveProject() {
    expect(await this.project.flush()).toBe(true);
    this.possibleSaves = [this.functions];
  }

  async editDuringSave(name: string, text: string) {
    const previousFunctions = this.functions;
    const pendingSave = this.project.flush();
    // One read takes long enough for the save to start, but not to finish.
    await this.readFunctions();
    this.editFunction(name, text);
    expect(await pendingSave).toBe(true);
    this.possibleSaves = [previousFunctions, this.functions];
  }

  /** The fault starts after `mutationCount` disk mutations, and ends with the save. */
  async saveWithFault(fault: 'interruptAfter' | 'fillDiskAfter', mutationCount: number) {
    const { faults } = this.device.disk;
    faults[fault](mutationCount);
    const isSaved = await this.project.flush();
    faults[fault](Infinity);
    faults.isDiskFull = false;
    this.possibleSaves = isSaved ? [this.functions] : [...this.possibleSaves, this.functions];
  }

  async relaunchApp() {
    this.device = await relaunchDevice(this.device);
    this.project = await this.device.repository.openProject(this.project.id);
    this.functions = await this.readFunctions();
    expect(this.possibleSaves).toContainEqual(this.functions);
    this.possibleSaves = [this.functions];
    this.undoSteps = [];
  }

  readFunctions() {
    return this.device.readFunctions(this.project.id);
  }

  private applyChange(change: FileChange, names: string[], after: Functions) {
    const undoChanges = applyUndoableChanges(this.project, [change]);
    this.undoSteps.unshift({ undoChanges, before: this.functions, after, names });
    this.functions = after;
  }
}
