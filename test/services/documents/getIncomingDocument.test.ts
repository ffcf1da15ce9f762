import { getIncomingDocument } from '../../../src/services/documents/getIncomingDocument';

it.each([
  ['file:///private/var/Inbox/My%20Castle.mcpack', 'My Castle.mcpack'],
  ['content://com.android.externalstorage.documents/document/primary%3ADownload%2Fa.mcpack', 'a.mcpack'],
  ['content://media/external/downloads/1042?user=0', '1042'],
  ['content://files/100%.mcpack', '100%.mcpack'],
])('names the file behind %s', (uri, name) => {
  expect(getIncomingDocument(uri, () => undefined)).toEqual({ uri, name });
});

it('takes the file that the share sheet delivered', () => {
  const document = getIncomingDocument('commandeditor://expo-sharing', () => 'content://files/a.zip');
  expect(document?.uri).toBe('content://files/a.zip');
});

it('ignores a shared web address', () => {
  expect(
    getIncomingDocument('commandeditor://expo-sharing', () => 'https://example.com/a.zip'),
  ).toBeUndefined();
});

it('ignores other links', () => {
  expect(getIncomingDocument('commandeditor://projects', () => 'content://files/a.zip')).toBeUndefined();
});
