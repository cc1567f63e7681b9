// The order of a seller's questions, and the smaller rules of the conversation. All of it is sample data.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isThanks, topicOfStaffText, writtenBy } from '../src/conversation.js';
import { nextQuestion } from '../src/course/questions.js';

const ANSWERS = {
  registration: { registration: 'ABC123' },
  state: { state: 'VIC' },
  vehicle: { year: 2019, make: 'Toyota', model: 'Camry', bodyType: 'Sedan' },
  odometerKm: { odometerKm: 0 },
  askingPrice: { askingPrice: 21_000 },
  condition: { financeOwing: false, writtenOff: false },
  vin: { vin: '6T1BF3FK40X123456' },
  name: { name: 'Sam Sample' },
  suburb: { suburb: 'Geelong' },
};

const questionFor = (facts, { way = 'here', pictureCount = 0 } = {}) =>
  nextQuestion(
    { thread: { course: {} }, listings: [], pictures: { way } },
    { facts, course: {}, pictureCount },
  );

describe('the conversation', () => {
  it('asks for what is lacking, then for photos where they can arrive, then reads back', () => {
    const facts = {};
    for (const [question, answer] of Object.entries(ANSWERS)) {
      assert.equal(questionFor(facts), question);
      Object.assign(facts, answer);
    }
    assert.equal(questionFor(facts), 'photos');
    assert.equal(questionFor(facts, { pictureCount: 3 }), 'confirm');
    assert.equal(questionFor(facts, { way: 'none' }), 'confirm');
  });

  it('knows what a text from staff asks about', () => {
    for (const [text, topic] of [
      ['No rush.', 'remark'],
      ['What price are you after?', 'remark'],
      ['What price are you after? Does it have two keys?', 'question'],
      ['How many keys', 'question'],
      ['Could you text us the VIN?', 'vin'],
      ['Please confirm that you want to withdraw', 'withdrawal'],
      ["We've withdrawn it.", 'remark'],
    ]) {
      assert.equal(topicOfStaffText(text, 'askingPrice'), topic, text);
    }
  });

  it('allows for a time that was rounded down to the second', () => {
    assert.equal(writtenBy({ at: 5000, storedAt: 9000 }), 5999);
    assert.equal(writtenBy({ at: 5000, storedAt: 5400 }), 5400);
    assert.equal(writtenBy({ at: 5001, storedAt: 9000 }), 5001);
  });

  it('tells thanks from anything that needs an answer', () => {
    assert.ok(['Thanks!', 'ok, ta mate 👍', 'thank you very much'].every(isThanks));
    assert.ok(!['no thanks', 'thanks but no', 'thanks?', 'ok', 'thanks 2'].some(isThanks));
  });
});
