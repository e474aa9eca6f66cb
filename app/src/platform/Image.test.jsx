import { render, screen } from '@testing-library/react-native';
import { Image } from './Image.jsx';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

const URI = 'https://amberlap.example/files/logo.webp';

describe('Image', () => {
  it('caches a public image on disk', () => {
    render(<Image uri={URI} />);

    expect(screen.root).toHaveProp('cachePolicy', 'memory-disk');
  });

  it('requests a private image without caching it', () => {
    const headers = { Authorization: 'Bearer token' };
    render(<Image uri={URI} headers={headers} />);

    expect(screen.root.props).toMatchObject({ source: { uri: URI, headers }, cachePolicy: 'none' });
  });

  it.each([
    [true, 'Logo'],
    [false, undefined],
  ])('sets accessible to %s for the label %s', (isAccessible, label) => {
    render(<Image uri={URI} accessibilityLabel={label} />);

    expect(screen.root).toHaveProp('accessible', isAccessible);
  });
});
