import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { listTabScreens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export const RoleTabs = ({ role }) => {
  const tabs = listTabScreens(role);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};
