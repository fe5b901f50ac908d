import '@/services/push-task.service';
import '@/launch';
