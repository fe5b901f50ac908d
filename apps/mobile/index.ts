import '@/services/push-task.service';
import 'expo-router/entry';
