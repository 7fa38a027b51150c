// First, since a schema reads this setting when it is made.
import '@/constants/validation';
// Android starts a background task without rendering a route, so the entry has to define it.
import '@/services/background/background-task.adapter';
import 'expo-router/entry';
