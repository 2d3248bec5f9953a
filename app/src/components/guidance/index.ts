export { ArticleScreen } from './ArticleScreen';
export { GuidanceCard } from './components/GuidanceCard';
export { GuidanceScreen } from './GuidanceScreen';
export { QuizScreen } from './QuizScreen';
