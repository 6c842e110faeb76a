import './services/pluralRules';
import './services/zodSettings';
import './services/launch';
