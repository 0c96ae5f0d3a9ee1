import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ProgressBar from '../ProgressBar';

const BYTES_PER_MEGABYTE = 1_000_000;

/** `totalBytes` is negative while the size is unknown. */
export default function PdfDownloadProgress({
  progress: { bytesWritten, totalBytes },
  onCancel,
  style,
}) {
  const { formatNumber } = useFormatter();
  const formatSize = (byteCount) =>
    `${formatNumber((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
  const hasSize = totalBytes > 0;

  return (
    <Card
      title="Downloading…"
      accessory={<Button title="Cancel" variant="text" size="small" onPress={onCancel} />}
      style={style}
    >
      <ProgressBar label="Catalogue download" fraction={hasSize ? bytesWritten / totalBytes : 0} />
      <AppText variant="caption" color="textSecondary" isNumeric>
        {formatSize(bytesWritten) + (hasSize ? ` of ${formatSize(totalBytes)}` : '')}
      </AppText>
    </Card>
  );
}
