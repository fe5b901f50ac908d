import '@/services/push-task.service';
import '@/launch';
import 'expo-router/entry';
