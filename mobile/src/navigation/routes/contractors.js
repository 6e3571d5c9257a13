import ContractorDetail from "../../screens/contractors/ContractorDetail";
import ContractorForm from "../../screens/contractors/ContractorForm";
import Contractors from "../../screens/contractors/Contractors";

export const screens = { ContractorDetail, Contractors };
export const formScreens = { ContractorForm };
