import '@/services/account/push-task';
import '@/launch';
