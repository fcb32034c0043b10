import {Linking} from 'react-native';
import {links} from './links';

it('reports the URL of an incoming link', () => {
  const listener = jest.fn();
  links.onUrl(listener);

  jest
    .mocked(Linking.addEventListener)
    .mock.lastCall?.[1]({url: 'foja://profile'});

  expect(listener).toHaveBeenCalledWith('foja://profile');
});

it('has no initial URL after an ordinary launch', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(undefined);

  expect(await links.getInitialUrl()).toBeNull();
});
