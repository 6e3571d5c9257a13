import Search from "../../screens/units/Search";
import UnitDetail from "../../screens/units/UnitDetail";
import UnitForm from "../../screens/units/UnitForm";

export const screens = { Search, UnitDetail };

export const formScreens = { UnitForm };
