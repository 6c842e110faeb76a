import './services/pluralRules';
import 'expo-router/entry';
