// What a thread asks of staff: a waiting choice, each open task, and texts or questions on hold.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../utils/joinFacts';
import Banner from '../feedback/Banner';
import Notice from './Notice';
import TaskNotice from './TaskNotice';

/** `choiceActions` is left out where the choice is already shown beside the thread. */
export default function ThreadNotices({ thread, actions, cars, choiceActions, onAsk }) {
  const { choice, tasks, paused, questionsHeld } = thread;
  // A notice that comes or goes moves the others.
  const meaning = [Boolean(choiceActions), thread.cars.length, ...tasks.map(({ id }) => id)].join();
  const button = (title, name) => ({
    title,
    busy: actions.isBusy(name),
    onPress: () => actions.run(name),
  });

  return (
    <>
      {choice && choiceActions && (
        <Notice
          tone="success"
          title={`The seller chose offer ${choice.offerNumber}`}
          quote={choice.text}
          about={joinFacts(
            thread.listings.find(({ id }) => id === choice.listingId)?.title,
            formatMoment(choice.at),
          )}
        >
          <View style={styles.wholeLine}>{choiceActions}</View>
        </Notice>
      )}
      {tasks.map((task) => (
        <TaskNotice key={task.id} {...{ thread, task, actions, cars, onAsk, meaning }} />
      ))}
      {paused && !tasks.some(({ kind }) => kind === 'maybeStop') && (
        <Notice
          title="Automatic texts are paused"
          meaning={meaning}
          buttons={[
            button('Resume texts', 'resumeTexts'),
            { title: 'Stop texts', onPress: () => onAsk('stopTexts') },
          ]}
        />
      )}
      {questionsHeld && !paused && (
        <Notice
          tone="info"
          title="Our questions are on hold"
          meaning={meaning}
          buttons={[button('Resume', 'resumeQuestions'), button('End', 'endQuestions')]}
        />
      )}
      {thread.closed && (
        <Banner tone="info" message="Closed as spam. It gets no automatic texts." />
      )}
    </>
  );
}

const styles = StyleSheet.create({ wholeLine: { width: '100%' } });
