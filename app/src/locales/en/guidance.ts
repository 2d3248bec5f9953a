import type { guidance as portuguese } from '../pt-BR/guidance';

export const guidance: typeof portuguese = {
  title: 'Guidance',
  subtitle: 'Short articles about money, in Portuguese',
  offlineMessage: 'You can keep reading the articles saved on your phone.',
  readingTime: '{{minutes}} min read',
  read: 'Read',
  nextArticle: 'Read next',
  sections: {
    introductory: 'Start here',
    tailored: 'For you',
    other: 'More articles',
  },
  empty: {
    title: 'No articles yet',
    message: 'Pull down to refresh.',
  },
  notFound: {
    title: 'This article is no longer available',
    message: 'There are others to read.',
    action: 'See other articles',
  },
  invitation: {
    title: 'How is your money doing?',
    message:
      'Answer 8 quick questions to see the articles that suit you first. Your employer does not see your answers.',
    action: 'Take the quiz',
  },
  profileLabel: 'Your profile',
  readProgress: 'You have read {{readCount}} of {{totalCount}}',
  retakeQuiz: 'Retake quiz',
  profiles: {
    saver: {
      name: 'Building savings',
      description:
        'You already manage to save. Your articles help you protect that money and make plans with it.',
    },
    balanced: {
      name: 'Making ends meet',
      description:
        'The month usually adds up, but it takes care. Your articles help you make room for the unexpected.',
    },
    indebted: {
      name: 'Getting out of debt',
      description:
        'Bills are heavy right now, and there is a way out. Your articles show what to pay first and how to negotiate.',
    },
  },
  quiz: {
    progress: 'Question {{number}} of {{total}}',
    hint: 'There is no right answer. Choose the one most like you.',
    next: 'Continue',
    previous: 'Previous question',
    submit: 'See my profile',
    openFeed: 'See my articles',
    resultNote: 'If your situation changes, take the quiz again.',
    offlineMessage:
      'You can answer now, but you need a connection to see the result.',
    exit: {
      title: 'Leave the quiz?',
      message: 'Your answers so far will not be saved.',
      confirm: 'Leave quiz',
      cancel: 'Keep answering',
    },
    questions: {
      monthEnd: {
        text: 'How does your month usually end?',
        saver: 'With some money left',
        balanced: 'I just break even',
        indebted: 'The money runs out first',
      },
      expenseTracking: {
        text: 'Do you know where your pay goes?',
        saver: 'Yes, I track my spending',
        balanced: 'Only the larger bills',
        indebted: 'No, it is gone before I notice',
      },
      overdueBills: {
        text: 'How are your household bills?',
        saver: 'Always paid on time',
        balanced: 'Sometimes a few days late',
        indebted: 'At least one is over a month late',
      },
      creditCard: {
        text: 'How do you pay your credit card bill?',
        saver: 'In full, or I use no card',
        balanced: 'Usually in full, but it is tight',
        indebted: 'In part, or in instalments',
      },
      instalments: {
        text: 'How much of your pay goes to instalments and loans?',
        saver: 'Little or nothing',
        balanced: 'Up to a third',
        indebted: 'More than a third',
      },
      emergency: {
        text: 'If your fridge broke today, how would you pay for the repair?',
        saver: 'From my savings',
        balanced: 'By cutting other spending this month',
        indebted: 'Only by borrowing',
      },
      savingHabit: {
        text: 'Do you manage to save?',
        saver: 'Yes, every month',
        balanced: 'Now and then',
        indebted: 'Not at the moment',
      },
      thirteenthUse: {
        text: 'Where will your next 13th salary go?',
        saver: 'Mostly into savings',
        balanced: "To shopping and the new year's bills",
        indebted: 'To paying off debts',
      },
    },
  },
};
