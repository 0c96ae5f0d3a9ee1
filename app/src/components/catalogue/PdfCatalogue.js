import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Messages } from '../../constants/messages';
import { CONTENT_COLUMN, Spacing } from '../../constants/theme';
import useServices from '../../hooks/useServices';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';
import ScrollContent from '../ScrollContent';
import PdfDownloadProgress from './PdfDownloadProgress';

const FAILURES = {
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'neutral',
    title: Messages.needsConnection,
    message: 'Download it once with signal, and it stays on this phone.',
  },
  notPublished: {
    icon: 'document-outline',
    tone: 'neutral',
    title: 'No PDF catalogue yet',
    message: 'Your company has not published one.',
  },
  storage: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'The catalogue could not be stored',
    message: 'Free some space on this phone.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'The download failed',
    message: 'Sync, then try again.',
  },
  unreadable: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'The catalogue could not be opened',
    message: 'The file is damaged. Download it again.',
  },
};
const INTRODUCTION = {
  icon: 'document-text-outline',
  title: 'Company catalogue',
  message: 'Download it once to show it to customers, with or without signal.',
};

function StoredFileNotice({ catalogue }) {
  const { progress, failure, isOutdated, downloadCatalogue, cancelDownload } = catalogue;
  if (progress) return <PdfDownloadProgress progress={progress} onCancel={cancelDownload} />;
  if (failure) {
    const { tone, icon, title } = FAILURES[failure];
    return (
      <Banner
        tone={tone}
        icon={icon}
        message={title}
        actionLabel="Try again"
        onAction={downloadCatalogue}
      />
    );
  }
  if (isOutdated) {
    return (
      <Banner
        icon="cloud-download-outline"
        message="There is a newer catalogue."
        actionLabel="Update"
        onAction={downloadCatalogue}
      />
    );
  }
  return <Banner tone="success" icon="checkmark-circle" message="Saved on this phone" />;
}

/** The PDF tab. `catalogue` is the result of `usePdfCatalogue`. */
export default function PdfCatalogue({ catalogue }) {
  const { PdfViewer } = useServices();
  const [unreadableFile, setUnreadableFile] = useState(null);
  const { file, progress, downloadCatalogue, cancelDownload } = catalogue;
  if (file === undefined) return <LoadingState />;

  if (file && file !== unreadableFile) {
    return (
      <>
        <View style={styles.notice}>
          <StoredFileNotice catalogue={catalogue} />
        </View>
        <PdfViewer
          key={file.uri}
          uri={file.uri}
          onError={() => setUnreadableFile(file)}
          style={styles.viewer}
        />
      </>
    );
  }

  const failure = progress ? null : (catalogue.failure ?? (file && 'unreadable'));
  const actionLabel = failure ? 'Try again' : 'Download catalogue';
  return (
    <ScrollContent>
      <EmptyState
        {...(FAILURES[failure] ?? INTRODUCTION)}
        actionLabel={progress ? undefined : actionLabel}
        onAction={downloadCatalogue}
      >
        {progress && (
          <PdfDownloadProgress
            progress={progress}
            onCancel={cancelDownload}
            style={styles.progress}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
  viewer: { flex: 1 },
  progress: { alignSelf: 'stretch', marginTop: Spacing.md },
});
