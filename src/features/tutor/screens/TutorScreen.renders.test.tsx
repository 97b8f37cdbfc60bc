import { screen } from '@testing-library/react-native';

import { renderChat } from '../../../../test-support/tutorFixtures';
import * as chatModule from '../components/Chat';
import * as childMessageModule from '../components/ChildMessage';
import * as composerModule from '../components/Composer';
import * as messageListModule from '../components/MessageList';
import * as tutorReplyModule from '../components/TutorReply';

test('a streamed token re-renders one message', async () => {
  const replySpy = jest.spyOn(tutorReplyModule, 'TutorReply');
  const otherSpies = [
    jest.spyOn(chatModule, 'Chat'),
    jest.spyOn(messageListModule, 'MessageList'),
    jest.spyOn(childMessageModule, 'ChildMessage'),
    jest.spyOn(composerModule, 'Composer'),
  ];
  const openStream = await renderChat();
  const stream = await openStream('Give me a hint');
  await stream.sendStart();
  await stream.sendText('Good', true);
  await screen.findByText('Good');
  otherSpies.forEach((spy) => expect(spy).toHaveBeenCalled());
  jest.clearAllMocks();

  await stream.sendText(' try!');

  await screen.findByText('Good try!');
  expect(replySpy.mock.calls.map(([{ reply }]) => reply.id)).toEqual([`reply-to-${stream.message.id}`]);
  otherSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});
