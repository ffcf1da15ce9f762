import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { DocumentListener, DocumentReference, Documents } from './Documents';
import { getIncomingDocument } from './getIncomingDocument';

export class DeviceDocuments implements Documents {
  private hasReportedLaunchUrl = false;

  async pickDocument(): Promise<DocumentReference | undefined> {
    // Neither platform has a registered type for .mcpack, so any filter would grey those files out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, name: asset.name };
  }

  subscribeToIncomingDocuments(listener: DocumentListener): () => void {
    let isSubscribed = true;
    function reportUrl(url: string): void {
      const document = getIncomingDocument(url, takeSharedUri);
      if (document) listener(document);
    }

    void getInitialURL().then((url) => {
      if (!url || !isSubscribed || this.hasReportedLaunchUrl) return;
      this.hasReportedLaunchUrl = true;
      reportUrl(url);
    });
    const subscription = addEventListener('url', ({ url }) => reportUrl(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }

  async readDocument({ uri }: DocumentReference, maxByteCount: number): Promise<Uint8Array | undefined> {
    const file = new File(uri);
    try {
      return file.size > maxByteCount ? undefined : await file.bytes();
    } finally {
      deleteInboxCopy(file);
    }
  }
}

/** iOS copies an "Open in" file to Documents/Inbox, and never removes it. */
function deleteInboxCopy(file: File): void {
  if (!file.uri.includes('/Documents/Inbox/')) return;
  const inboxCopy = new File(Paths.document, 'Inbox', file.name);
  if (inboxCopy.exists) inboxCopy.delete();
}

function takeSharedUri(): string | undefined {
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  return payload?.value;
}
