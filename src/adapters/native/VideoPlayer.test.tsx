import { fireEvent, render, screen } from '@testing-library/react-native';
import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-video', () => 'Video');

const source = { uri: 'https://api.example.com/a.mp4', headers: { Authorization: 'Bearer token' } };

it('passes the headers inside the source', () => {
  render(<VideoPlayer source={source} onError={jest.fn()} />);

  expect(screen.root.props.source).toEqual(source);
});

it('reports a playback error', () => {
  const onError = jest.fn();
  render(<VideoPlayer source={source} onError={onError} />);

  fireEvent(screen.root, 'error', { error: { code: -11850 } });

  expect(onError).toHaveBeenCalledWith();
});
