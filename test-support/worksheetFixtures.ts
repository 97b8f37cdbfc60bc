const TOPIC = { code: 'maths.weight', subject: 'maths', nameEn: 'Weight', nameZh: '重量' };

export const WORKSHEET = {
  id: 'worksheet-1',
  childId: 'child-1',
  subject: 'maths',
  topics: [TOPIC],
  questionCount: 1,
  pageCount: 1,
  createdAt: '2020-01-08T09:30:00Z',
  status: 'unanswered',
  result: null,
  questions: [
    { topicCode: TOPIC.code, instruction: 'Fill in.', text: '2 kg = _ g', marks: 1, picture: null },
  ],
};
