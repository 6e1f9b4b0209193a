// The worker's bookings that are not over, the soonest first. It shows nothing when there are none.
import { isActive } from '@gongdao/functions/domain/contracts/terms.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useToday } from '../../hooks/useNow.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { bookingsOf } from '../../services/dayWork.service.js';
import { dotted } from '../../utils/dotted.js';
import MenuItem from '../home/MenuItem.js';
import { useJobWords } from '../jobs/useJobWords.js';
import { Section } from '../ui/index.js';

const OwnBookings = () => {
    const { t, format } = useWords();
    const words = useJobWords();
    const today = useToday();
    const { value: bookings = [] } = useValue(bookingsOf(useAccount().uid));
    return (
        <Section title={t('dayWork.bookings')}>
            {bookings
                .filter((booking) => isActive(booking, today))
                .sort((one, other) => one.startDate.localeCompare(other.startDate))
                .map((booking) => (
                    <MenuItem
                        key={booking.id}
                        to="Contract"
                        params={{ contractId: booking.id }}
                        title={booking.jobTitle}
                        detail={dotted(
                            format.period([booking.startDate, booking.endDate]),
                            words.shift(booking),
                        )}
                        value={format.pay(booking)}
                        valueKind="strong"
                    />
                ))}
        </Section>
    );
};

export default OwnBookings;
