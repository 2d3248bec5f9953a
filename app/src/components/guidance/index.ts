export { ArticleScreen } from './ArticleScreen';
export { GuidanceScreen } from './GuidanceScreen';
export { QuizScreen } from './QuizScreen';
