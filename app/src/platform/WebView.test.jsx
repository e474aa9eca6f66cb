import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from './WebView.jsx';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const PROPS = { html: '<p>Map</p>', accessibilityLabel: 'Map' };

describe('WebView', () => {
  it('keeps the source object across renders', () => {
    render(<WebView {...PROPS} />);
    const { source } = screen.getByLabelText('Map').props;

    screen.rerender(<WebView {...PROPS} />);

    expect(source).toEqual({ html: PROPS.html });
    expect(screen.getByLabelText('Map').props.source).toBe(source);
  });

  it.each([
    ['ios', 'contentProcessDidTerminate'],
    ['android', 'renderProcessGone'],
  ])('replaces the native view after %s emits %s', (_platform, eventName) => {
    render(<WebView {...PROPS} />);
    const terminatedView = screen.getByLabelText('Map');

    fireEvent(terminatedView, eventName);

    expect(screen.getByLabelText('Map')).not.toBe(terminatedView);
  });
});
