import {
  QUIZ_QUESTION_IDS,
  quizAnswersSchema,
  type QuizAnswers,
  type QuizProfile,
  type QuizQuestionId,
} from '@folego/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';
import { addCachedReads } from '../utils/feedQuery';

export function useQuiz() {
  const api = useApi();
  const queryClient = useQueryClient();
  const [answers, setAnswers] = useState<Partial<QuizAnswers>>({});
  const [questionId, setQuestionId] = useState<QuizQuestionId>(
    QUIZ_QUESTION_IDS[0]
  );

  const submission = useMutation({
    mutationFn: () =>
      api.callEndpoint('submitQuiz', {
        body: { answers: quizAnswersSchema.parse(answers) },
      }),
    onSuccess: async (feed) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.articles });
      queryClient.setQueryData(
        queryKeys.articles,
        addCachedReads(queryClient, feed)
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.articles });
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
      void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });

  const questionIndex = QUIZ_QUESTION_IDS.indexOf(questionId);
  return {
    questionId,
    previousQuestionId: QUIZ_QUESTION_IDS[questionIndex - 1],
    nextQuestionId: QUIZ_QUESTION_IDS[questionIndex + 1],
    answer: answers[questionId],
    hasUnsavedAnswers: Object.keys(answers).length > 0 && !submission.isSuccess,
    submission,
    selectAnswer: (answer: QuizProfile) =>
      setAnswers({ ...answers, [questionId]: answer }),
    openQuestion(id: QuizQuestionId) {
      submission.reset();
      setQuestionId(id);
    },
  };
}
