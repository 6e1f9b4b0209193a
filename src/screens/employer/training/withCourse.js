// Hands a screen the course that its route names, once that is read.
import { Loaded } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { courseById } from '../../../services/training.service.js';

export const withCourse = (Screen) => {
    const WithCourse = ({ navigation, route }) => (
        <Loaded read={useValue(courseById(route.params.courseId))} page>
            {(course) => <Screen course={course} navigation={navigation} />}
        </Loaded>
    );
    return WithCourse;
};
