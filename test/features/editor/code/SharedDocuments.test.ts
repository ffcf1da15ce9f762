import { ChangeChannel, getTextChanges } from '../../../../src/editor-page/protocol';
import { SharedDocuments } from '../../../../src/features/editor/code/page/SharedDocuments';
import { OpenProject } from '../../../../src/features/storage/OpenProject';

const PATH = 'functions/main.mcfunction';

/** Opens a file that reads `say a`, a line end and `say b`. The returned function delivers a typed `!`. */
function openFile(lineEnd = '\n') {
  const project = new OpenProject(
    'project',
    new Map([[PATH, new TextEncoder().encode(`say a${lineEnd}say b`)]]),
    async () => {},
  );
  const documents = new SharedDocuments(project, () => {});
  const documentId = documents.openDocument(PATH);
  const message = new ChangeChannel('page').createMessage(getTextChanges('say a\nsay b', 'say a\nsay b!'));
  return { project, documents, deliverKeystroke: () => documents.applyPageChanges(documentId, message) };
}

jest.useFakeTimers();

it('keeps a keystroke that was in transit when its tab closed', () => {
  const { project, documents, deliverKeystroke } = openFile();
  documents.closeOtherDocuments([]);
  deliverKeystroke();
  expect(project.readText(PATH)).toBe('say a\nsay b!');
});

it('edits a CRLF file at the right offset', () => {
  const { project, deliverKeystroke } = openFile('\r\n');
  deliverKeystroke();
  expect(new TextDecoder().decode(project.readBytes(PATH))).toBe('say a\r\nsay b!');
});
