import type {VideoThumbnailProps} from '../../../src/shared/platform';

const STYLE = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'} as const;

export function BrowserVideoThumbnail({uri}: VideoThumbnailProps) {
  return <video aria-hidden muted src={uri} style={STYLE} />;
}
