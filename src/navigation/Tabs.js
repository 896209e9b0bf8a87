import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCelebration } from '../hooks/useBadges.js';
import { useKycAfterJoining, useResumeActiveJob, useWantedTarget } from '../hooks/useTargets.js';
import { useReminders } from '../hooks/useReminders.js';
import { useUpkeep } from '../hooks/useUpkeep.js';
import { Home } from '../screens/find/Home.js';
import { Earnings } from '../screens/money/Earnings.js';
import { Profile } from '../screens/profile/Profile.js';
import { MyJobs } from '../screens/work/MyJobs.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();
const drawTabBar = (props) => <TabBar {...props} />;

// These two are components of their own, so that what they watch redraws nothing else.
function Caretaker() {
  useUpkeep();
  useReminders();
  useKycAfterJoining();
  useResumeActiveJob();
  useWantedTarget();
  return null;
}

function Celebrations() {
  useCelebration();
  return null;
}

export function Tabs() {
  return (
    <>
      <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={Home} />
        <Tab.Screen name="MyJobs" component={MyJobs} />
        <Tab.Screen name="Earnings" component={Earnings} />
        <Tab.Screen name="Profile" component={Profile} />
      </Tab.Navigator>
      <Caretaker />
      <Celebrations />
    </>
  );
}
