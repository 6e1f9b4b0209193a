// Opens an interview's call. A notification may have covered one that is running, and then this goes back
// to it: a second would fight it for the camera and the connection.
import { useNavigation } from '@react-navigation/native';

export const useOpenCall = (interviewId) => {
    const navigation = useNavigation();
    return () => navigation.navigate('VideoCall', { interviewId }, { pop: true });
};
